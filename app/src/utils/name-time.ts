import moment from 'moment';

/** The device's time for a file's name: it sorts by date, and has no colon, which disks refuse. */
export const nameTime = (): string => moment().locale('en').format('YYYY-MM-DD HH-mm-ss');
