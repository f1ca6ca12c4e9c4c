// On phones the libraries keep their live bindings. With inline requires, a library's index then runs
// only those of its modules that the app uses.
const { unstable_transformerPath } = require('expo/metro-config');

const expo = require(unstable_transformerPath);

function transform(config, projectRoot, filename, data, options) {
  const isPhoneLibrary = options.platform !== 'web' && filename.includes('node_modules');
  const customTransformOptions = {
    ...options.customTransformOptions,
    ...(isPhoneLibrary && { liveBindings: 'true' }),
  };
  return expo.transform(config, projectRoot, filename, data, {
    ...options,
    customTransformOptions,
  });
}

module.exports = { ...expo, transform };
