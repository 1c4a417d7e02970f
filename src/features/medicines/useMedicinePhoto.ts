import { put, remove } from 'domain/records/writes';
import { useFolder } from 'src/context/folder';
import { useFolderQuery } from 'src/features/records/useFolderQuery';

/** The address of the patient's own photo of a medicine, if there is one. */
export function useMedicinePhoto(medicineId: string): string | null {
    const photo = useFolderQuery(['medicine-photo', medicineId], ['medicine-photos'], (records) =>
        records.get('medicine-photos', medicineId),
    ).data;
    return photo ? `data:image/jpeg;base64,${photo.jpegBase64}` : null;
}

/** `null` removes the photo. */
export function useSetMedicinePhoto(
    medicineId: string,
): (photo: { jpegBase64: string } | null) => Promise<void> {
    const { records } = useFolder();
    return (photo) =>
        records.save(
            photo
                ? put('medicine-photos', medicineId, photo)
                : remove('medicine-photos', medicineId),
        );
}
