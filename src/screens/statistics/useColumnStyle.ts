import { useWindowDimensions, type ViewStyle } from 'react-native';

const COLUMN_MIN_WIDTH = 130;

/** For the children of a wrapping row: two share a line, until large text needs a line for each. */
export function useColumnStyle(): ViewStyle {
  const { fontScale } = useWindowDimensions();
  return { flexGrow: 1, flexBasis: '40%', minWidth: COLUMN_MIN_WIDTH * fontScale };
}
