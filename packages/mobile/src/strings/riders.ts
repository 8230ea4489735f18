// Arabic texts and error messages of the `riders` subject.

export const ridersStrings = {} as const;

export const ridersErrors = {
  rider_not_seated: 'لم يعد لهذا الراكب مقعد على الخط.',
} as const;
