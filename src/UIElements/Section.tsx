import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import Label from './Label';

interface SectionProps {
  title: string;
  /** A count or other short fact at the right. */
  aside?: string;
  children: ReactNode;
}

const Section = ({title, aside, children}: SectionProps) => (
  <View style={styles.section}>
    <View style={styles.heading}>
      <Label variant="eyebrow" role="heading" muted>
        {title}
      </Label>
      {!!aside && (
        <Label variant="meta" muted>
          {aside}
        </Label>
      )}
    </View>
    {children}
  </View>
);

const styles = StyleSheet.create({
  section: {gap: 10},
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 8,
  },
});

export default Section;
