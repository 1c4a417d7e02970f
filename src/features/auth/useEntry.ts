import { type SignInRequests, authenticate } from 'src/api/auth';
import { useAccount } from 'src/context/account/AccountProvider';

/** Signs in with one kind of proof. The layouts then lead on by themselves. */
export function useEntry<Path extends keyof SignInRequests>(
    path: Path,
): (credentials: SignInRequests[Path]) => Promise<void> {
    const { guest, enter } = useAccount();
    return async (credentials) => enter(await authenticate(guest, path, credentials));
}
