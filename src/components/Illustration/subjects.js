import {Circle, Path, Rect} from 'react-native-svg';

export function OrdersSubject({tint, surface}) {
  return (
    <>
      <Rect x={60} y={38} width={76} height={96} rx={7} fill={tint} />
      <Rect x={68} y={48} width={60} height={78} rx={2} fill={surface} />
      <Rect x={84} y={32} width={28} height={16} rx={5} fill={surface} />
      <Path d="M96 69h22M96 88h22M96 107h13" stroke={tint} strokeWidth={4} />
      <Path d="M94 40h8M78 64h10v10H78zM78 83h10v10H78zM78 102h10v10H78z" />
    </>
  );
}

export function RoutesSubject({tint, surface}) {
  return (
    <>
      <Path
        d="M46 58l32-10 34 10 32-10v76l-32 10-34-10-32 10z"
        fill={surface}
      />
      <Path d="M78 48l34 10v76l-34-10z" fill={tint} />
      <Circle cx={62} cy={79} r={5} fill={surface} />
    </>
  );
}

export function BuyersSubject({tint, surface}) {
  return (
    <>
      <Path d="M54 76h84v58H54z" fill={surface} />
      <Path d="M106 134v-36h22v36z" fill={tint} />
      <Rect x={64} y={98} width={32} height={20} rx={2} fill={tint} />
      {[0, 1, 2, 3, 4].map(index => (
        <Path
          key={index}
          d={`M${56 + index * 16} 50h16L${66 + index * 20} 74v2a10 10 0 0 1-20 0v-2z`}
          fill={index % 2 === 0 ? tint : surface}
        />
      ))}
    </>
  );
}

export function ProductsSubject({tint, surface}) {
  return (
    <>
      <Path d="M70 80V58q0-6 6-11V32h10v15q6 5 6 11v22z" fill={tint} />
      <Path
        d="M100 80V56l6-10h16l6 10v24zM100 56h28M106 46v-5h16v5"
        fill={surface}
      />
      <Rect x={60} y={80} width={76} height={50} fill={tint} />
      <Path d="M69 80v50M127 80v50" />
      <Rect x={54} y={76} width={88} height={22} rx={4} fill={surface} />
      <Rect x={54} y={105} width={88} height={11} rx={3} fill={surface} />
      <Rect x={54} y={123} width={88} height={11} rx={3} fill={surface} />
      <Path d="M87.5 87h21" strokeWidth={5} />
    </>
  );
}
