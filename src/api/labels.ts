import type { CatalogueData } from 'domain/labels/catalogue';
import type { Label } from 'domain/labels/label';

import type { Api } from './client';

export async function getCatalogue(api: Api): Promise<CatalogueData> {
    return (await api.get<CatalogueData>('labels/catalogue', { params: { shape: 'vocabulary' } }))
        .data;
}

export async function getLabel(api: Api, labelSetId: string): Promise<Label> {
    return (await api.get<Label>(`labels/${encodeURIComponent(labelSetId)}`)).data;
}

export async function getLabelsLike(api: Api, q: string, signal: AbortSignal): Promise<Label[]> {
    return (await api.get<Label[]>('labels', { params: { q }, signal })).data;
}

export async function getLabelPicture(
    api: Api,
    name: string,
): Promise<{ bytes: ArrayBuffer; mediaType: string }> {
    const path = `labels/pictures/${name}`;
    const { data, headers } = await api.get<ArrayBuffer>(path, { responseType: 'arraybuffer' });
    return { bytes: data, mediaType: headers['content-type'] as string };
}
