import Svg, {Circle, G, Path} from 'react-native-svg';

import {useAppTheme} from '../../hooks/useAppTheme';
import {
  BuyersSubject,
  OrdersSubject,
  ProductsSubject,
  RoutesSubject,
} from './subjects';

/** Each `trail` is the dotted path from the subject to the pin. */
const SCENES = {
  orders: {Subject: OrdersSubject, trail: 'M146 118h16'},
  routes: {Subject: RoutesSubject, trail: 'M66 82l26 22 34-14 26 28h10'},
  buyers: {Subject: BuyersSubject, trail: 'M150 118h12'},
  products: {Subject: ProductsSubject, trail: 'M152 118h10'},
};

/**
 * A decorative drawing in the colours of the theme.
 *
 * @param {object} props
 * @param {'orders' | 'routes' | 'buyers' | 'products'} props.name
 * @param {number} [props.width]
 */
export function Illustration({name, width = 240}) {
  const {colors} = useAppTheme();
  const {Subject, trail} = SCENES[name];

  return (
    <Svg aria-hidden width={width} height={width * 0.65} viewBox="0 10 200 130">
      <Path d="M50.4 134a70 70 0 1 1 99.2 0z" fill={colors.primaryContainer} />
      <G
        fill="none"
        stroke={colors.primary}
        strokeWidth={2.5}
        strokeLinecap="round"
        strokeLinejoin="round">
        <Path
          d="M30 134h140M16 134h6M178 134h6"
          stroke={colors.illustrationFill}
        />
        <Subject tint={colors.illustrationFill} surface={colors.surface} />
        <Path
          d={`${trail}a12 12 0 0 0 12-12V88`}
          strokeDasharray="0.1 7"
          strokeWidth={3}
        />
        <Path
          d="M174 78c-4-7-12-12-12-21a12 12 0 0 1 24 0c0 9-8 14-12 21z"
          fill={colors.illustrationAccent}
        />
        <Circle cx={174} cy={57} r={4} fill={colors.surface} />
      </G>
    </Svg>
  );
}
