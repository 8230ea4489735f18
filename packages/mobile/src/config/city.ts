// City settings that apply until the server has answered once.

export const DEFAULT_TIME_ZONE = 'Asia/Baghdad';
export const DEFAULT_POLICE_NUMBER = '911';
