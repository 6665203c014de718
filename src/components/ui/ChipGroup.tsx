import type { ReactElement } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';

import { Row } from './Row';

/** Chips that wrap. Their touch targets already space the lines. */
export function ChipGroup(props: ViewProps): ReactElement {
  return <Row wrap style={styles.group} {...props} />;
}

const styles = StyleSheet.create({ group: { rowGap: 0 } });
