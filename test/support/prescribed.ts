import { link, newPatient, newProfessional } from './accounts';
import { MEDICINE_ID, MedicineDevice } from './medicineDevice';
import { seed } from './seed';
import type { TestServer } from './server';

export const DETAIL = `/medicines/${MEDICINE_ID}`;

/** A patient on ramipril, which their nurse entered. */
export async function prescribeRamipril(server: TestServer) {
    server.clock.set(new Date('2027-01-11T12:00+01:00'));
    const [patient, nurse] = [await newPatient(server), await newProfessional(server)];
    await link(patient, nurse);
    const writes = await new MedicineDevice().enter({ strength: '5 mg', labelSetId: 'ramipril' });
    await seed(nurse, patient.user.id, ...writes!);
    return { patient, nurse, folder: `/patients/${patient.user.id}` };
}
