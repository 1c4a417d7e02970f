import { useTranslation } from 'react-i18next';

import type { RegimenChange } from 'domain/medicines/records';
import { useDialog } from 'src/components/ui';
import { useFolder } from 'src/context/folder';
import { useAuthorName } from 'src/features/care-links/useAuthorName';
import { changeWords } from 'src/features/medicines/changeWords';

/**
 * A patient may undo what the care team decided, but not by a slip of the thumb. What it returns
 * resolves to whether they may go on to undo these changes.
 */
export function useOverrideQuestion(): (
    ...changes: (RegimenChange | undefined)[]
) => Promise<boolean> {
    const { t } = useTranslation(['medicines', 'common']);
    const { viewer } = useFolder();
    const dialog = useDialog();
    const authorName = useAuthorName();
    return async (...changes) => {
        const teams = changes.find((change) => change && change.createdBy !== viewer.id);
        if (viewer.role !== 'patient' || !teams) return true;
        return dialog.confirm({
            title: changeWords(teams, authorName(teams.createdBy)),
            message: t('actions.teamDecided'),
            confirm: t('common:continue'),
            danger: true,
        });
    };
}
