import { Fragment, memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Path, Svg } from 'react-native-svg';

import { Text, type TextProps } from '@/components/Text';
import { chartSize, opacity, size } from '@/theme/metrics';
import { usePalette } from '@/theme/theme';
import { type } from '@/theme/type';

import type { ChartLayout } from '../../logic/chart/layoutChart';

function TickLabel({ style, ...props }: TextProps): ReactNode {
  return (
    <Text
      variant="tiny"
      tone="soft"
      allowFontScaling={false}
      style={[styles.label, style]}
      {...props}
    />
  );
}

/** The part of the chart that a touch never redraws. */
export const Plot = memo(function Plot({ chart }: { chart: ChartLayout }): ReactNode {
  const palette = usePalette();
  const { width, height, plotWidth, trend, paths, moneyTicks, axisTicks } = chart;
  const rule = (y: number): string => `M0,${y}H${plotWidth}`;
  const sides = (['loss', 'gain'] as const).filter((side) =>
    side === 'gain' ? trend.highest > 0 : trend.lowest < 0,
  );
  return (
    <View aria-hidden style={[styles.plot, { height: height + chartSize.axisRow }]}>
      <Svg width={width} height={height}>
        <Path d={moneyTicks.map(({ at }) => rule(at)).join('')} stroke={palette.hairline} />
        <Path
          d={rule(chart.y(0))}
          stroke={palette.edge}
          strokeWidth={sides.length > 0 ? size.line : size.thickLine}
        />
        {sides.map((side) => (
          <Fragment key={side}>
            <Path d={paths[side].area} fill={palette[side]} fillOpacity={opacity.wash} />
            <Path
              d={paths[side].line}
              fill="none"
              stroke={palette[side]}
              strokeWidth={size.thickLine}
              strokeLinejoin="round"
            />
          </Fragment>
        ))}
      </Svg>
      {moneyTicks.map(({ at, label }, index) => (
        <TickLabel key={index} style={{ right: 0, top: at - type.tiny.lineHeight / 2 }}>
          {label}
        </TickLabel>
      ))}
      {axisTicks.map(({ at, label }, index) => (
        <TickLabel
          key={index}
          align="center"
          style={[styles.axisLabel, { left: at - size.halfRow / 2 }]}
        >
          {label}
        </TickLabel>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  plot: { pointerEvents: 'none', overflow: 'hidden' },
  label: { position: 'absolute' },
  axisLabel: { bottom: 0, width: size.halfRow },
});
