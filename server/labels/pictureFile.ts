import { createHash } from 'node:crypto';

const MEDIA_TYPES = { jpg: 'image/jpeg', png: 'image/png', svg: 'image/svg+xml' };

export interface PictureFile {
    name: string;
    mediaType: string;
    bytes: Buffer;
}

/** Named by its content, so a picture that many labels share is stored and fetched once. */
export function pictureFile(bytes: Buffer, extension: keyof typeof MEDIA_TYPES): PictureFile {
    const digest = createHash('sha256').update(bytes).digest('hex').slice(0, 32);
    return { name: `${digest}.${extension}`, mediaType: MEDIA_TYPES[extension], bytes };
}
