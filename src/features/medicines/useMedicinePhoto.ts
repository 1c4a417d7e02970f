import { useFolderQuery } from 'src/features/records/useFolderQuery';

/** The address of the patient's own photo of a medicine, if there is one. */
export function useMedicinePhoto(medicineId: string): string | null {
    const photo = useFolderQuery(['medicine-photo', medicineId], ['medicine-photos'], (records) =>
        records.get('medicine-photos', medicineId),
    ).data;
    return photo ? `data:image/jpeg;base64,${photo.jpegBase64}` : null;
}
