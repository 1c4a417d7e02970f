import type { FieldsOf } from 'domain/records/registry';
import { put } from 'domain/records/writes';
import { useSession } from 'src/context/account/AccountProvider';

/** Works before the folder is open too, since onboarding is what opens it. */
export function useSaveProfile(): (fields: FieldsOf<'profiles'>) => Promise<void> {
    const { user, store } = useSession();
    return (fields) => store.folder(user.id).save(put('profiles', user.id, fields));
}
