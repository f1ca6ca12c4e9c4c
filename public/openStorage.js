// A browser reads a site's whole storage on first use. This has it do so while the app's script downloads.
window.localStorage.getItem('pft:settings');
