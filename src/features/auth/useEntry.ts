import { type Proofs, prove } from 'src/api/auth';
import { useAccount } from 'src/context/account/AccountProvider';

/** Signs in with one kind of proof. The layouts then lead on by themselves. */
export function useEntry<Path extends keyof Proofs>(
    path: Path,
): (proof: Proofs[Path]) => Promise<void> {
    const { guest, enter } = useAccount();
    return async (proof) => enter(await prove(guest, path, proof));
}
