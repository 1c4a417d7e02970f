import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Svg, { Path } from 'react-native-svg';

import type { ColorName } from 'designs/colors';
import { Inline, Text, useTheme } from 'src/components/ui';

const HEART =
    'M50 91C24 73 5 57 5 35 5 21 16 11 29 11c9 0 17 5 21 12 4-7 12-12 21-12 13 0 24 10 24 24 0 22-19 38-45 56z';
const BEAT = 'M0 50h31l7-14 12 30 9-23 4 7h37';

interface Props {
    /** The colour behind it, which shows through the beat. */
    on: ColorName;
}

export function Brand({ on }: Props): ReactNode {
    const { t } = useTranslation();
    const { colors } = useTheme();
    return (
        <Inline wrap>
            <Svg aria-hidden width={32} height={32} viewBox="0 0 100 100">
                <Path d={HEART} fill={colors.brand} />
                <Path
                    d={BEAT}
                    fill="none"
                    stroke={colors[on]}
                    strokeWidth={7}
                    strokeLinejoin="round"
                />
            </Svg>
            <Text variant="figure" color="brand">
                {t('appName')}
            </Text>
        </Inline>
    );
}
