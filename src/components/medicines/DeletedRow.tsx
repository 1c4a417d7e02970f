import type { ReactNode } from 'react';

import type { DeletedMedicine } from 'domain/medicines/deletion';
import { Row, Text } from 'src/components/ui';
import { useFolder } from 'src/context/folder';
import { useAuthorName } from 'src/features/care-links/useAuthorName';
import { changeWords, deletedWords } from 'src/features/medicines/changeWords';
import { medicineTitle } from 'src/features/medicines/doseWords';
import { useFolderRouter } from 'src/features/records/useFolderRouter';
import { useNow } from 'src/features/records/useNow';
import { formatDateTime, formatFacts } from 'src/locales/format';

export function DeletedRow({ id, name, regimen, notice }: DeletedMedicine): ReactNode {
    const { zone } = useFolder();
    const router = useFolderRouter();
    const authorName = useAuthorName();
    const now = useNow();
    return (
        <Row
            icon="trash-outline"
            title={medicineTitle(name, regimen.dosing.strength)}
            detail={formatFacts(
                changeWords(notice, authorName(notice.createdBy)),
                formatDateTime(notice.from, zone, now),
            )}
            onPress={() => router.push(`/medicines/${id}`)}
        >
            <Text variant="caption">{deletedWords(regimen)}</Text>
        </Row>
    );
}
