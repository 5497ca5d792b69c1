import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { Bird } from './Bird';

const FACING_LEFT = 'translate(243 0) scale(-1 1)';
const CENTERED = 'translate(44 0)';
const STROKE = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' } as const;

const heart = (
  <Path
    d="M121.5 36 C104 24 106 8 115 8 C119 8 121 11 121.5 13 C122 11 124 8 128 8 C137 8 139 24 121.5 36 Z"
    fill="#FF5A7E"
  />
);

const POSES = {
  together: (
    <>
      <Bird plumage="teal" eye="open" />
      <Bird plumage="pink" eye="smiling" transform={FACING_LEFT} />
      {heart}
    </>
  ),
  /** `together` for a teal background. */
  togetherOnFill: (
    <>
      <Bird plumage="pale" eye="open" />
      <Bird plumage="pink" eye="smiling" transform={FACING_LEFT} />
      {heart}
    </>
  ),
  celebrating: (
    <>
      <Bird plumage="teal" eye="smiling" isWingRaised />
      <Bird plumage="pink" eye="smiling" isWingRaised transform={FACING_LEFT} />
      {heart}
      <G {...STROKE} strokeWidth={5}>
        <Path d="M30 30 L36 38 M186 22 L190 13" stroke="#FFB443" />
        <Path d="M54 12 L56 21 M216 42 L224 37" stroke="#4DBDF7" />
        <Path d="M12 48 L20 50 M156 10 L160 18" stroke="#B197FC" />
      </G>
    </>
  ),
  curious: (
    <>
      <Bird plumage="teal" eye="open" transform={CENTERED} />
      <Circle cx={190} cy={36} r={26} fill="#4DBDF7" />
      <Path d="M172 50 L166 64 L184 60 Z" fill="#4DBDF7" />
      <Path
        d="M182 30 C182 19 199 19 199 30 C199 36 190 35 190 42 M190 51 L190 51.1"
        stroke="#FFFFFF"
        strokeWidth={5}
        {...STROKE}
      />
    </>
  ),
  asleep: (
    <>
      <Bird plumage="teal" eye="closed" />
      <Bird plumage="pink" eye="closed" transform={FACING_LEFT} />
      <Path
        d="M112 30 H122 L112 41 H122 M130 8 H145 L130 24 H145"
        stroke="#B197FC"
        strokeWidth={4}
        {...STROKE}
      />
    </>
  ),
  dizzy: (
    <>
      <Bird plumage="teal" eye="crossed" transform={`${CENTERED} rotate(-8 78 146)`} />
      <Path
        d="M156 22 V36 M149 29 H163 M178 46 V56 M173 51 H183 M74 28 V38 M69 33 H79"
        stroke="#FFB443"
        strokeWidth={4}
        {...STROKE}
      />
    </>
  ),
  /** The learner's bird alone, beside a speech bubble. */
  speaking: <Bird plumage="teal" eye="open" />,
  partnerSpeaking: <Bird plumage="pink" eye="open" />,
};

export type MascotPose = keyof typeof POSES;

interface MascotProps {
  pose?: MascotPose;
  width: number;
  /** Turns a single bird, which faces right, to the left. */
  isMirrored?: boolean;
}

export function Mascot({ pose = 'together', width, isMirrored = false }: MascotProps): ReactNode {
  const viewBoxWidth = pose === 'speaking' || pose === 'partnerSpeaking' ? 132 : 240;
  const viewBoxHeight = 170;
  return (
    <View aria-hidden style={isMirrored && { transform: [{ scaleX: -1 }] }}>
      <Svg
        width={width}
        height={(width * viewBoxHeight) / viewBoxWidth}
        viewBox={`0 0 ${viewBoxWidth} ${viewBoxHeight}`}
      >
        <Rect x={14} y={140} width={viewBoxWidth - 28} height={10} rx={5} fill="#C99A6B" />
        {POSES[pose]}
      </Svg>
    </View>
  );
}
