import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import box from '@app/assets/pictures/box.jpg';
import clawHammer from '@app/assets/pictures/claw-hammer.jpg';
import toolbox from '@app/assets/pictures/toolbox.jpg';
import { DashedLine } from '@app/components/DashedLine';
import { IconTile } from '@app/components/IconTile';
import { COLORS, SPACING } from '@data/design/tokens';

import { DrawnCaption } from './DrawnCaption';

const ROW_HEIGHT = 68;
const ROW_GAP = 14;
const INDENT = 52;

const CHILDREN = [
  {
    picture: box,
    name: 'Box A',
    detail: 'Container · 2 Things',
    depth: 1,
    rowsBelowParent: 1,
  },
  {
    picture: toolbox,
    name: 'Toolbox',
    detail: 'Container · 4 Things',
    depth: 1,
    rowsBelowParent: 2,
  },
  {
    picture: clawHammer,
    name: 'Claw hammer',
    detail: 'Garage › Toolbox',
    depth: 2,
    rowsBelowParent: 1,
  },
];

export function OrganizeDrawing(): ReactElement {
  return (
    <View style={styles.tree}>
      <View style={styles.row}>
        <IconTile icon="garage-variant" color="blue" size={48} />
        <DrawnCaption name="Garage" detail="Space · 10 Things" />
      </View>
      {CHILDREN.map(({ picture, name, detail, depth, rowsBelowParent }) => (
        <View key={name} style={[styles.row, { marginLeft: depth * INDENT }]}>
          <DashedLine
            style={[
              styles.trunk,
              {
                height:
                  rowsBelowParent * (ROW_HEIGHT + ROW_GAP) -
                  ROW_HEIGHT / 2 -
                  SPACING.xs,
              },
            ]}
          />
          <DashedLine direction="horizontal" style={styles.branch} />
          <Image source={picture} style={styles.picture} />
          <DrawnCaption name={name} detail={detail} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tree: { gap: ROW_GAP },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    width: 220,
    height: ROW_HEIGHT,
    paddingLeft: 10,
    borderRadius: 18,
    backgroundColor: COLORS.light.surface,
    boxShadow: '0 6px 16px rgba(0, 0, 0, 0.22)',
  },
  picture: { width: 48, height: 48, borderRadius: 10 },
  trunk: { position: 'absolute', left: -22, bottom: ROW_HEIGHT / 2 },
  branch: { position: 'absolute', left: -20, width: 16, top: ROW_HEIGHT / 2 },
});
