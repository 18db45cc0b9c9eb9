/** Adds Google sign-in to app.json. Its iOS URL scheme is the reversed iOS client ID. */
module.exports = ({ config }) => {
  const iosClientId = process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID;
  if (!iosClientId) return config;

  const iosUrlScheme = iosClientId.split('.').reverse().join('.');
  return {
    ...config,
    plugins: [...config.plugins, ['react-native-nitro-google-signin', { iosUrlScheme }]],
  };
};
