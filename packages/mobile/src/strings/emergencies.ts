// Arabic texts and error messages of the `emergencies` subject.

export const emergenciesStrings = {} as const;

export const emergenciesErrors = {} as const;
