/** Both always resolve: to `{didCancel}`, `{errorCode}` or `{assets}`. */
module.exports = {
  launchCamera: jest.fn(async () => ({ didCancel: true })),
  launchImageLibrary: jest.fn(async () => ({ didCancel: true })),
};
