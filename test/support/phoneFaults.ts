import { StyleSheet } from 'react-native';

const isView = (node) => typeof node !== 'string';
const childrenOf = (node) => node.children ?? [];
const wordsIn = (node) => (isView(node) ? childrenOf(node).map(wordsIn).join(' ') : node);

function styleOf(node) {
    const { flex = 0, ...style } = StyleSheet.flatten(node.props.style) ?? {};
    return { flex, flexGrow: flex, flexShrink: 0, ...style };
}

const inFlow = (node) =>
    childrenOf(node).filter((child) => isView(child) && styleOf(child).position !== 'absolute');

const wraps = (node) => styleOf(node).flexWrap === 'wrap' && inFlow(node).length > 1;

const FAULTS = {
    'Words outside a Text are not drawn': (node) =>
        !node.type.includes('Text') && !childrenOf(node).every(isView),

    'The only flexible child of a wrapping line is squeezed, and nothing wraps': (node) => {
        const flexible = inFlow(node)
            .map(styleOf)
            .filter(({ flexGrow, flexShrink }) => flexGrow || flexShrink);
        const [only] = flexible;
        return wraps(node) && flexible.length === 1 && only.flexGrow && only.flexShrink;
    },

    'An item of a wrapping line takes all of it, because something inside it grows': (node) =>
        wraps(node) &&
        inFlow(node).some((item) => {
            const { flexDirection, flex, flexBasis, width } = styleOf(item);
            const hugs = flexDirection === 'row' && !flex && !flexBasis && !width;
            return hugs && inFlow(item).some((part) => styleOf(part).flexGrow);
        }),

    'A switch has no name without accessibilityLabel': ({ type, props }) =>
        type.endsWith('Switch') && !props.accessibilityLabel,
};

/** What works in a browser and not on a phone, in a tree from `screen.toJSON()`. */
export function phoneFaults(tree) {
    return [tree]
        .flat()
        .filter(isView)
        .flatMap((node) => [
            ...Object.keys(FAULTS)
                .filter((fault) => FAULTS[fault](node))
                .map((fault) => `${fault}: ${wordsIn(node).slice(0, 60)}`),
            ...phoneFaults(childrenOf(node)),
        ]);
}
