export const pictureUrl = (name: string): string => `/api/labels/pictures/${name}`;

export const officialUrl = (setId: string): string =>
    `https://dailymed.nlm.nih.gov/dailymed/drugInfo.cfm?setid=${setId}`;
