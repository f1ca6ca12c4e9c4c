const POLICY = {
  defaultSrc: ["'self'"],
  // React Native for Web writes its styles into the page.
  styleSrc: ["'self'", "'unsafe-inline'"],
  imgSrc: ["'self'", 'data:'],
  objectSrc: ["'none'"],
  baseUri: ["'none'"],
  frameAncestors: ["'none'"],
};

/** @param {string} [authDomain] With one, the page may also reach what Google's sign-in needs.
 * @returns {import('helmet').HelmetOptions} */
export function securityHeaders(authDomain) {
  const signIn = authDomain && {
    scriptSrc: ["'self'", 'https://apis.google.com'],
    frameSrc: [`https://${authDomain}`],
    connectSrc: [
      "'self'",
      'https://identitytoolkit.googleapis.com',
      'https://securetoken.googleapis.com',
    ],
  };
  return {
    contentSecurityPolicy: { useDefaults: false, directives: { ...POLICY, ...signIn } },
    hsts: false,
    ...(signIn && {
      crossOriginOpenerPolicy: { policy: 'same-origin-allow-popups' },
      referrerPolicy: { policy: 'strict-origin' },
    }),
  };
}
