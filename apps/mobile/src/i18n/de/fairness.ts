export const fairness = {
  title: 'Mischen prüfen',
  checking: 'Dein Handy gibt die Partie noch einmal',
  loadFailed: 'Der Seed ließ sich nicht laden',
  verdict: {
    passed: {
      title: 'Fair gemischt',
      message:
        'Dein Handy hat mit dem offengelegten Seed neu gegeben und dieselben Karten erhalten.',
    },
    failed: {
      title: 'Das Mischen weicht ab',
      message:
        'Die offengelegten Werte passen nicht zu dem, was dein Handy in der Partie aufgezeichnet hat.',
    },
    unavailable: {
      title: 'Teilweise geprüft',
      message: 'Keine Prüfung schlug fehl, aber für alle drei fehlen deinem Handy Daten.',
    },
  },
  limit:
    'Die Prüfungen zeigen, dass nach dem Seed gegeben wurde. Online sieht der Server trotzdem jede Karte.',
  status: { passed: 'Bestanden', failed: 'Abweichung', unavailable: 'Ungeprüft' },
  checks: {
    title: 'Prüfungen',
    hash: {
      title: 'Seed stand vor dem Geben fest',
      passed: 'Der Seed passt zum veröffentlichten Hash.',
      failed: 'Der Seed passt nicht zum veröffentlichten Hash.',
      unavailable: 'Dieses Handy hat den veröffentlichten Hash nicht gespeichert.',
    },
    nonce: {
      title: 'Dein Handy hat abgehoben',
      passed: 'Seine Zufallszahl floss ins Mischen ein.',
      failed: 'Gemischt wurde nicht mit der Zahl, die dein Handy gesendet hat.',
      unavailable:
        'Du kamst nach dem Geben dazu, oder die Zufallszahl deines Handys kam zu spät an.',
    },
    deal: {
      title: 'Neu gegeben, gleiche Karten',
      passed: 'Jede Karte, die du gesehen hast, passt zum Seed.',
      failed: 'Einige Karten, die du gesehen hast, passen nicht zum Seed.',
      unavailable: 'Dieses Handy hat nicht gespeichert, welche Karten du gesehen hast.',
    },
  },
  deals: {
    title: 'Deine Karten',
    round: 'Runde {{number, number}}',
    redeal: 'Runde {{number, number}}, neu gegeben',
    recorded: 'In der Partie aufgezeichnet',
    redealt: 'Aus dem Seed neu gegeben',
    matching_one: '{{count}} Karte stimmt',
    matching_other: 'Alle {{count}} Karten stimmen',
    different: 'Karten weichen ab',
  },
  values: {
    title: 'Prüf es selbst',
    seed: 'Offengelegter Seed',
    publishedHash: 'Vor dem Geben veröffentlichter Hash',
    computedHash: 'SHA-256 des Seeds, hier berechnet',
    nonce: 'Zufallszahl deines Handys',
    share: 'Werte teilen',
    nonces: 'Zufallszahlen aller Plätze',
  },
};
