import { type ReactNode, useRef, useState } from 'react';
import { PixelRatio } from 'react-native';
import Svg, { Image, Rect } from 'react-native-svg';

import type { DrawOnWhite, Picture } from 'src/services/photos/photos';

interface Drawing extends Picture {
    finish: (uri: string) => void;
}

/**
 * A phone's image library cannot fill in a background, but an SVG can be drawn and read back.
 * Android loads the picture only when the SVG is drawn, so `canvas` has to be on the screen.
 */
export function useWhiteBackground(): { draw: DrawOnWhite; canvas: ReactNode } {
    const svg = useRef<Svg>(null);
    const [drawing, setDrawing] = useState<Drawing>();

    function readBack(): void {
        svg.current?.toDataURL((base64) => {
            drawing?.finish(`data:image/png;base64,${base64}`);
            setDrawing(undefined);
        });
    }
    return {
        draw: (picture) => new Promise((finish) => setDrawing({ ...picture, finish })),
        canvas: drawing && (
            <Svg
                ref={svg}
                width={drawing.width / PixelRatio.get()}
                height={drawing.height / PixelRatio.get()}
            >
                <Rect width="100%" height="100%" fill="white" />
                <Image width="100%" height="100%" href={drawing.uri} onLoad={readBack} />
            </Svg>
        ),
    };
}
