import type { ReactNode } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';

const PLUMAGE = {
  teal: { body: '#1FD1B2', face: '#FFE27A', wing: '#0FAF96', tail: '#0B8F7C' },
  pink: { body: '#FF7C98', face: '#FFE9D6', wing: '#EB5A7D', tail: '#D6456A' },
  pale: { body: '#DFFAF3', face: '#FFE27A', wing: '#A5EBDC', tail: '#08705F' },
};
const EYE_COLOR = '#1B2233';
const BEAK_COLOR = '#FF9F1C';
const EYE_PATHS = {
  smiling: 'M87 65 Q93 58 99 65',
  closed: 'M87 63 Q93 70 99 63',
  crossed: 'M88 59 L98 69 M98 59 L88 69',
};

interface BirdProps {
  plumage: keyof typeof PLUMAGE;
  eye: 'open' | keyof typeof EYE_PATHS;
  isWingRaised?: boolean;
  transform?: string;
}

/** One parakeet facing right, with its feet at y = 148 of the mascot's view box. */
export function Bird({ plumage, eye, isWingRaised = false, transform }: BirdProps): ReactNode {
  const { body, face, wing, tail } = PLUMAGE[plumage];
  return (
    <G transform={transform}>
      <Path d="M52 112 L14 158 Q11 166 20 164 L76 134 Z" fill={tail} />
      <Path
        d="M78 38 C104 38 116 58 114 86 C112 120 100 140 76 140 C52 140 38 124 40 96 C42 62 52 38 78 38 Z"
        fill={body}
      />
      <Path d="M78 38 C104 38 116 58 114 84 C104 96 74 96 62 80 C54 68 58 42 78 38 Z" fill={face} />
      {plumage !== 'pink' && (
        <Path d="M74 40 C68 30 70 22 76 20 C76 28 82 32 84 39 Z" fill={face} />
      )}
      <Path
        d={
          isWingRaised
            ? 'M62 92 C70 102 64 118 50 116 C30 112 16 88 16 66 C34 68 52 78 62 92 Z'
            : 'M46 90 C62 84 80 98 76 114 C72 128 52 134 36 132 C36 116 38 98 46 90 Z'
        }
        fill={wing}
      />
      {eye === 'open' ? (
        <>
          <Circle cx={93} cy={64} r={6.5} fill={EYE_COLOR} />
          <Circle cx={95.2} cy={61.8} r={2.2} fill="#FFFFFF" />
        </>
      ) : (
        <Path
          d={EYE_PATHS[eye]}
          fill="none"
          stroke={EYE_COLOR}
          strokeWidth={3.5}
          strokeLinecap="round"
        />
      )}
      <Circle cx={84} cy={78} r={6} fill="#FF9DB0" />
      <Path d="M108 66 C120 66 123 76 116 86 C114 80 110 78 106 77 Z" fill={BEAK_COLOR} />
      <Rect x={68} y={136} width={7} height={12} rx={3.5} fill={BEAK_COLOR} />
      <Rect x={82} y={136} width={7} height={12} rx={3.5} fill={BEAK_COLOR} />
    </G>
  );
}
