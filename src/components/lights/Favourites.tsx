import { memo, useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { IconButton } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { icons, type Glyph } from '@/components/ui/icons';
import { Row } from '@/components/ui/Stack';
import { Touchable, type TouchableProps } from '@/components/ui/Touchable';
import { useApp } from '@/hooks/useApp';
import { useHaptics } from '@/hooks/useHaptics';
import { useT } from '@/hooks/useLocale';
import { SchemeContext, themedStyles } from '@/hooks/useTheme';
import { isLight, PURE_COLOURS } from '@/lib/lights/colour';
import { radius, size } from '@/theme/theme';

const PURE_NAMES = Object.keys(PURE_COLOURS) as (keyof typeof PURE_COLOURS)[];

interface FavouritesProps {
  colour: string;
  disabled: boolean;
  onPick(colour: string): unknown;
}

/** The four pure colours, which are always there, and then the user's own. */
export const Favourites = memo(function Favourites({ colour, disabled, onPick }: FavouritesProps) {
  const t = useT();
  const styles = useStyles();
  const haptic = useHaptics();
  const { lights } = useApp();
  const saved = useStore(lights, ({ favourites }) => favourites);
  const [isEditing, setEditing] = useState(false);
  if (isEditing && saved.length === 0) setEditing(false);

  const choices = [
    ...PURE_NAMES.map((name) => ({ id: PURE_COLOURS[name], name: t(`lights.colours.${name}`) })),
    ...saved.map(({ id }) => ({ id, name: id })),
  ];
  const pick = (id: string) => {
    onPick(id);
    haptic('tick');
  };
  const deletable = ({ id }: { id: string }) => (
    <Swatch
      key={id}
      colour={id}
      mark={icons.close}
      aria-label={t('common.deleteNamed', { name: id })}
      onPress={() => lights.removeFavourite(id)}
    />
  );
  const pickable = ({ id, name }: { id: string; name: string }) => (
    <Swatch
      key={id}
      colour={id}
      mark={id === colour ? icons.check : undefined}
      role="radio"
      aria-label={name}
      aria-checked={id === colour}
      disabled={disabled}
      onPress={() => pick(id)}
    />
  );

  return (
    <Row role="group" aria-label={t('lights.favourites.title')} justify="center" wrap>
      {isEditing ? saved.map(deletable) : choices.map(pickable)}
      {!isEditing && (
        <IconButton
          icon={icons.add}
          color="icon"
          label={t('lights.favourites.add')}
          disabled={choices.some(({ id }) => id === colour)}
          onPress={() => lights.addFavourite(colour)}
          style={[styles.swatch, styles.add]}
        />
      )}
      {saved.length > 0 && (
        <IconButton
          kind={isEditing ? 'primary' : 'outline'}
          icon={isEditing ? icons.check : icons.edit}
          label={t(isEditing ? 'common.done' : 'lights.favourites.edit')}
          onPress={() => setEditing(!isEditing)}
          style={styles.swatch}
        />
      )}
    </Row>
  );
});

function Swatch({ colour, mark, ...touchable }: TouchableProps & { colour: string; mark?: Glyph }) {
  const styles = useStyles();
  return (
    <Touchable {...touchable}>
      <View style={[styles.swatch, { backgroundColor: colour }]}>
        {/* The mark must stand out from the colour, whatever the theme. */}
        <SchemeContext value={isLight(colour) ? 'light' : 'dark'}>
          {mark && <Icon glyph={mark} color="text" />}
        </SchemeContext>
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  swatch: {
    width: size.target,
    height: size.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colors.border,
  },
  add: { borderStyle: 'dashed', borderColor: colors.strongBorder },
}));
