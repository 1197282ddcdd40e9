/** The pages' fonts: the path that serves each, and the package file behind it. */
export const FONTS = [
  {
    family: 'Fraunces',
    weight: 600,
    path: '/fonts/fraunces-600.ttf',
    file: '@expo-google-fonts/fraunces/600SemiBold/Fraunces_600SemiBold.ttf',
  },
  {
    family: 'Figtree',
    weight: 500,
    path: '/fonts/figtree-500.ttf',
    file: '@expo-google-fonts/figtree/500Medium/Figtree_500Medium.ttf',
  },
  {
    family: 'Figtree',
    weight: 800,
    path: '/fonts/figtree-800.ttf',
    file: '@expo-google-fonts/figtree/800ExtraBold/Figtree_800ExtraBold.ttf',
  },
];

const FONT_FACES = FONTS.map(
  ({ family, weight, path }) =>
    `@font-face { font-family: ${family}; font-weight: ${weight}; font-display: swap; src: url(${path}); }`,
);

export const BACKGROUND_COLOR = '#0C1815';

export const PAGE_STYLES = `
${FONT_FACES.join('\n')}
* { box-sizing: border-box; margin: 0; }
body {
  display: grid; place-items: center; min-height: 100dvh; padding: 24px 16px;
  background: ${BACKGROUND_COLOR}; color: #F6F1E4;
  font: 500 17px/22px Figtree, system-ui, sans-serif; text-align: center;
}
main { display: grid; grid-template-columns: minmax(0, 1fr); gap: 16px; width: 100%; max-width: 420px; }
h1, .brand { font-family: Fraunces, Georgia, serif; font-weight: 600; }
.brand { font-size: 22px; line-height: 25px; color: #F0C05A; }
h1 { font-size: 30px; line-height: 33px; overflow-wrap: anywhere; text-wrap: balance; }
.mat {
  display: grid; gap: 12px; padding: 28px 16px 24px; border: 1px solid #FFFFFF1F; border-radius: 24px;
  background: radial-gradient(circle at 50% 25%, #21795A, #14533F 55%, #0B3227);
}
.mat p { color: #DCE8E2; overflow-wrap: anywhere; text-wrap: balance; }
.fan { width: 220px; margin: 0 auto; overflow: visible; font: 800 26px Figtree, sans-serif; }
.fan rect { fill: #FFFDF6; filter: drop-shadow(0 3px 5px #00000059); }
.code {
  margin-top: 8px; white-space: nowrap; font-size: 26px; font-weight: 800;
  -webkit-user-select: all; user-select: all;
}
.code span {
  display: inline-block; width: min(46px, 14.5%); margin: 0 1%; border-radius: 12px;
  background: #00000052; line-height: 54px;
}
.button {
  display: grid; place-items: center; flex: 1; min-height: 52px; padding: 0 16px; border-radius: 16px;
  border: 0; background: #21352E; color: inherit; font: inherit; font-weight: 800; cursor: pointer; text-decoration: none;
}
.button.primary { background: linear-gradient(#F7D27C, #E8B146); color: #241A04; }
.button.danger { background: #F0796B24; color: #F0796B; }
.button:active { transform: scale(0.98); filter: brightness(0.92); }
.button:focus-visible { outline: 3px solid #F6F1E4; outline-offset: 2px; }
form { display: grid; gap: 8px; margin-top: 8px; text-align: left; }
label { font-size: 15px; font-weight: 800; }
input {
  width: 100%; min-height: 52px; padding: 0 16px; border: 1px solid #FFFFFF29; border-radius: 16px;
  background: #16251F; color: inherit; font: inherit;
}
.option { display: flex; align-items: center; gap: 12px; min-height: 44px; font-weight: 500; }
.option input { flex: none; width: 22px; min-height: 22px; accent-color: #F0C05A; }
input:focus { outline: 2px solid #F0C05A; }
.mat .error { padding: 12px 16px; border-radius: 16px; background: #030907B8; color: #F0796B; font-size: 15px; }
article { padding: 0 8px; text-align: left; }
article h2 { margin: 20px 0 6px; font: 600 22px/26px Fraunces, Georgia, serif; }
article p { color: #B9CBC3; font-size: 15px; overflow-wrap: anywhere; }
article .button { margin-top: 10px; overflow-wrap: anywhere; }
.links { display: flex; flex-wrap: wrap; justify-content: center; column-gap: 16px; font-size: 15px; }
.links a { color: #B9CBC3; line-height: 44px; }
.links a[aria-current='true'] { color: #F0C05A; font-weight: 800; text-decoration: none; }
.links + .links { padding-top: 12px; border-top: 1px solid #FFFFFF1F; }
.stores { display: flex; gap: 12px; }
.note { color: #B9CBC3; font-size: 15px; line-height: 21px; text-wrap: balance; }
`;
