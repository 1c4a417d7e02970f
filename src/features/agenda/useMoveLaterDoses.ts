import type { Occurrence } from 'domain/agenda/occurrence';
import { laterDosesMove } from 'domain/agenda/rareDoses';
import { useFolder } from 'src/context/folder';
import { readMedicinePlans } from 'src/features/medicines/useMedicinePlans';

interface Offer {
    /** The date of the next dose as it stands, and after the move. */
    from: string;
    to: string;
    accept: () => Promise<void>;
}

/** Resolves to the offer of moving a medicine's later doses, when this one was taken days late. */
export function useMoveLaterDoses(): (
    dose: Occurrence,
    takenAt: Date,
) => Promise<Offer | undefined> {
    const { records } = useFolder();
    async function moveFor(dose: Occurrence, takenAt: Date) {
        const plan = (await readMedicinePlans(records)).find(
            ({ medicine }) => medicine.id === dose.taskId,
        );
        return plan && laterDosesMove(plan, dose, takenAt, new Date());
    }
    return async (dose, takenAt) => {
        const move = await moveFor(dose, takenAt);
        // The plan is read again, since it may have changed while the question was open.
        async function accept(): Promise<void> {
            const current = await moveFor(dose, takenAt);
            if (current) await records.save(current.write);
        }
        return move && { from: move.from, to: move.to, accept };
    };
}
