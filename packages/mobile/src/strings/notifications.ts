// Arabic texts and error messages of the `notifications` subject.

export const notificationsStrings = {} as const;

export const notificationsErrors = {} as const;
