// Arabic texts and error messages of the `liveTrip` subject.

export const liveTripStrings = {} as const;

export const liveTripErrors = {} as const;
