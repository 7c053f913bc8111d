import { MIXED_STATUS_COLOR, STATUS_COLORS } from './mapColors';

type CornerStyle = Partial<Record<`border${'Top' | 'Bottom'}${'Left' | 'Right'}Radius`, number>>;

const SQUARE_TOP = { borderTopLeftRadius: 0, borderTopRightRadius: 0 };
const SQUARE_BOTTOM = { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 };

/** The corners to square off on a round marker of each colour, so that shape shows status too. */
export const MARKER_SHAPES: Record<string, CornerStyle> = {
  [STATUS_COLORS.upcoming]: { ...SQUARE_TOP, ...SQUARE_BOTTOM },
  [STATUS_COLORS.ongoing]: { borderTopRightRadius: 0 },
  [STATUS_COLORS.completed]: {},
  [MIXED_STATUS_COLOR]: SQUARE_BOTTOM,
};
