import {memo, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {shallow} from 'zustand/shallow';
import {spacing} from '../../theme';
import SectionHeader, {type SectionHeaderProps} from '../SectionHeader';

interface Props {
  /** Set on the first row of a section. */
  section?: SectionHeaderProps;
  children: ReactElement;
}

const QueryListRow = ({section, children}: Props): React.JSX.Element => (
  <View style={listStyles.block}>
    {section && <SectionHeader {...section} />}
    {children}
  </View>
);

/** Compares the row element as `memo` would, so a change of fetch status renders no row. */
const arePropsEqual = (previous: Props, next: Props): boolean =>
  previous.children.type === next.children.type &&
  previous.children.key === next.children.key &&
  shallow(previous.children.props, next.children.props) &&
  shallow(previous.section, next.section);

export const listStyles = StyleSheet.create({
  block: {gap: spacing.gap, paddingBottom: spacing.gap},
});

export default memo(QueryListRow, arePropsEqual);
