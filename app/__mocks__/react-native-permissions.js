const RESULTS = {
  UNAVAILABLE: 'unavailable',
  BLOCKED: 'blocked',
  DENIED: 'denied',
  GRANTED: 'granted',
  LIMITED: 'limited',
};

module.exports = {
  RESULTS,
  PERMISSIONS: {
    IOS: { CAMERA: 'ios.permission.CAMERA', CALENDARS: 'ios.permission.CALENDARS' },
    ANDROID: {
      READ_CALENDAR: 'android.permission.READ_CALENDAR',
      WRITE_CALENDAR: 'android.permission.WRITE_CALENDAR',
    },
  },
  check: jest.fn(async () => RESULTS.GRANTED),
  request: jest.fn(async () => RESULTS.GRANTED),
};
