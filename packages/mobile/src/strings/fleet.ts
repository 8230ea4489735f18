// Arabic texts and error messages of the `fleet` subject.

export const fleetStrings = {} as const;

export const fleetErrors = {} as const;
