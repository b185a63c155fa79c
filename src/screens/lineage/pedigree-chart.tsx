import type { ReactNode } from 'react';
import { View } from 'react-native';

import { spacing } from '@/constants/theme';
import { countGenerations, type Ancestor, type ParentPair } from '@/domain/lineage/pedigree';
import { useIsLargeText } from '@/hooks/use-font-scale';
import { createThemedStyles } from '@/hooks/use-theme';

import { PedigreeTile } from './pedigree-tile';

const PARENT_ROLES = ['sire', 'dam'] as const;
const LINE_WIDTH = 1;

interface ParentsProps {
  parents: ParentPair;
  childName: string;
}

/** A column for each known generation, or an indented outline at large text sizes. */
export function PedigreeChart(props: ParentsProps): ReactNode {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const columnCount = countGenerations(props.parents);

  if (isLargeText) return <PedigreeOutline {...props} />;
  const isSingleGeneration = columnCount === 1;
  return (
    <View style={isSingleGeneration && styles.pair}>
      {PARENT_ROLES.map((parentRole) => (
        <View key={parentRole} style={isSingleGeneration && styles.fill}>
          <PedigreeBranch
            ancestor={props.parents[parentRole]}
            parentRole={parentRole}
            childName={props.childName}
            columnCount={columnCount}
            isCompact={columnCount > 2}
          />
        </View>
      ))}
    </View>
  );
}

interface PedigreeBranchProps {
  ancestor: Ancestor | null;
  parentRole: (typeof PARENT_ROLES)[number];
  childName: string;
  /** The ancestor's own column and those after it. */
  columnCount: number;
  isCompact: boolean;
}

function PedigreeBranch({ ancestor, columnCount, ...tile }: PedigreeBranchProps): ReactNode {
  const styles = useStyles();

  return (
    <View style={styles.branch}>
      <View style={styles.tileCell}>
        <PedigreeTile {...tile} animal={ancestor?.animal ?? null} />
      </View>
      {columnCount > 1 && (
        // The basis is the width of the connectors, so that all tiles get equal widths.
        <View
          style={[
            styles.branch,
            styles.parentsCell,
            { flexGrow: columnCount - 1, flexBasis: (columnCount - 1) * spacing.md },
          ]}
        >
          {ancestor && countGenerations(ancestor) > 0 && (
            <>
              <View style={styles.stem} />
              <View style={styles.fill}>
                {PARENT_ROLES.map((parentRole) => (
                  <View key={parentRole} style={styles.connectedBranch}>
                    <View style={[styles.elbow, styles[parentRole]]} />
                    <PedigreeBranch
                      ancestor={ancestor[parentRole]}
                      parentRole={parentRole}
                      childName={ancestor.animal.name}
                      columnCount={columnCount - 1}
                      isCompact={tile.isCompact}
                    />
                  </View>
                ))}
              </View>
            </>
          )}
        </View>
      )}
    </View>
  );
}

function PedigreeOutline({ parents, childName }: ParentsProps): ReactNode {
  const styles = useStyles();

  return (
    <View style={styles.outline}>
      {PARENT_ROLES.map((parentRole) => {
        const ancestor = parents[parentRole];
        return (
          <View key={parentRole}>
            <PedigreeTile
              animal={ancestor?.animal ?? null}
              parentRole={parentRole}
              childName={childName}
              isCompact={false}
            />
            {ancestor && countGenerations(ancestor) > 0 && (
              <View style={styles.indent}>
                <PedigreeOutline parents={ancestor} childName={ancestor.animal.name} />
              </View>
            )}
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  pair: { flexDirection: 'row', gap: spacing.md },
  fill: { flex: 1 },
  branch: { flexDirection: 'row', alignItems: 'center' },
  tileCell: { flex: 1, paddingVertical: 3 },
  parentsCell: { flexShrink: 1 },
  stem: { width: spacing.md / 2, height: LINE_WIDTH, backgroundColor: colors.textSecondary },
  connectedBranch: { paddingLeft: spacing.md / 2 },
  elbow: {
    position: 'absolute',
    left: 0,
    width: spacing.md / 2,
    height: '50%',
    borderLeftWidth: LINE_WIDTH,
    borderColor: colors.textSecondary,
  },
  sire: { bottom: 0, borderTopWidth: LINE_WIDTH, borderTopLeftRadius: spacing.xs },
  dam: { top: 0, borderBottomWidth: LINE_WIDTH, borderBottomLeftRadius: spacing.xs },
  outline: { gap: spacing.sm },
  indent: {
    marginLeft: spacing.md,
    paddingLeft: spacing.sm,
    paddingTop: spacing.sm,
    borderLeftWidth: LINE_WIDTH,
    borderColor: colors.textSecondary,
  },
}));
