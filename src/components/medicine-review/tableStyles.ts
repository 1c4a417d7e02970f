import type { ViewStyle } from 'react-native';

import { makeStyles } from 'src/components/ui';

export const COLUMNS = ['medicine', 'schedule', 'week', 'month', 'supply', 'warnings'] as const;

export const useTableStyles = makeStyles(({ colors, radius, size, space }) => {
    const column = (width: ViewStyle['width']): ViewStyle => ({
        width,
        gap: 2,
        paddingHorizontal: space.sm,
    });
    const line: ViewStyle = {
        flexDirection: 'row',
        paddingHorizontal: space.sm,
        paddingVertical: space.md,
    };
    return {
        frame: { flexGrow: 0, borderRadius: radius.card, backgroundColor: colors.row },
        lane: { width: '100%' },
        table: { flex: 1 },
        headings: { ...line, alignItems: 'flex-end', backgroundColor: colors.card },
        row: { ...line, borderTopWidth: 1, borderColor: colors.line },
        name: { minHeight: size.target, gap: 2 },
        medicine: column('22%'),
        schedule: { ...column('24%'), paddingRight: space.lg },
        week: column('10%'),
        month: column('13%'),
        supply: column('12%'),
        warnings: { ...column('19%'), gap: space.xs },
    };
});
