import { fontOf, makeStyles } from '../theme';

/** The outlined box that every control is drawn in. */
export const useBoxStyles = makeStyles(({ colors, radius, size, space }) => ({
    box: {
        minHeight: size.control,
        paddingHorizontal: space.lg,
        paddingVertical: space.md,
        borderWidth: 1,
        borderColor: colors.border,
        borderRadius: radius.control,
        backgroundColor: colors.row,
    },
    line: { flexDirection: 'row', alignItems: 'center', gap: space.md },
    invalid: { borderColor: colors.danger },
    chosen: { borderColor: colors.link, backgroundColor: colors.linkTint },
    // A line height pushes the text of a one-line input off centre on iOS.
    text: { ...fontOf('body'), lineHeight: undefined, color: colors.ink },
}));
