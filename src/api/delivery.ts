import type { Delivery } from 'domain/delivery/delivery';

import type { Api } from './client';

export async function getDelivery(api: Api, patientId: string): Promise<Delivery> {
    return (await api.get<Delivery>(`patients/${patientId}/delivery`)).data;
}
