import { type AllergyList, allergyListOf } from 'domain/allergies/allergies';
import type { FolderReader } from 'src/store/folderReader';

export async function readAllergies(records: FolderReader): Promise<AllergyList> {
    return allergyListOf(await records.list('allergies'));
}
