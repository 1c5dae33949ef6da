import ioniconsUrl from '@react-native-vector-icons/ionicons/fonts/Ionicons.ttf?url';

const fontUrls = {
  ...import.meta.glob('../../src/assets/fonts/*.ttf', {
    eager: true,
    query: '?url',
    import: 'default',
  }),
  'Ionicons.ttf': ioniconsUrl,
};

/** Loads each bundled font as a family named after its file, as a phone does. */
export async function loadFonts() {
  await Promise.all(
    Object.entries(fontUrls).map(async ([path, url]) => {
      const family = path.split('/').at(-1).replace('.ttf', '');
      // The full weight range prevents a synthetic bold on top of a bold file.
      const font = new FontFace(family, `url("${url}")`, { weight: '100 900' });
      document.fonts.add(await font.load());
    }),
  );
}
