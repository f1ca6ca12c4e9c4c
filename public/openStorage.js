// A browser reads a site's whole storage on first use. This has it do so while the app's script downloads.
try {
  window.localStorage.getItem('pft:settings');
} catch {
  // The app meets the same failure, and tells the user.
}
