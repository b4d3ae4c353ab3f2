module.exports = {
  __esModule: true,
  default: {
    findCalendars: jest.fn(async () => [
      { id: '1', title: 'Holidays', isPrimary: false, allowsModifications: false },
      { id: '7', title: 'Personal', isPrimary: true, allowsModifications: true },
    ]),
    saveEvent: jest.fn(async () => '42'),
  },
};
