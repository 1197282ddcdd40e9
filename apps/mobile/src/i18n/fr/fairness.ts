export const fairness = {
  title: 'Vérifier le mélange',
  checking: 'Votre téléphone redistribue la partie',
  loadFailed: 'Impossible de charger la graine',
  verdict: {
    passed: {
      title: 'Le mélange était honnête',
      message:
        'Votre téléphone a redistribué la partie avec la graine révélée et obtenu les mêmes cartes.',
    },
    failed: {
      title: 'Le mélange ne correspond pas',
      message: 'Ce qui a été révélé diffère de ce que votre téléphone a noté pendant la partie.',
    },
    unavailable: {
      title: 'Vérification partielle',
      message:
        'Aucun contrôle n’a échoué, mais il manque des données à votre téléphone pour faire les trois.',
    },
  },
  limit:
    'Ces contrôles montrent que la donne découle bien de la graine. En ligne, le serveur voit tout de même toutes les cartes.',
  status: { passed: 'Réussi', failed: 'Échec', unavailable: 'Non vérifié' },
  checks: {
    title: 'Contrôles',
    hash: {
      title: 'Graine scellée avant la donne',
      passed: 'La graine correspond à l’empreinte publiée.',
      failed: 'La graine ne correspond pas à l’empreinte publiée.',
      unavailable: 'Ce téléphone n’a pas gardé l’empreinte publiée.',
    },
    nonce: {
      title: 'Votre téléphone a coupé le paquet',
      passed: 'Son nombre aléatoire a servi au mélange.',
      failed: 'Le mélange a utilisé un autre nombre que celui de votre téléphone.',
      unavailable:
        'Vous avez rejoint la table après la donne, ou le nombre aléatoire de votre téléphone est arrivé trop tard.',
    },
    deal: {
      title: 'Mêmes cartes en redistribuant',
      passed: 'Chaque carte vue est là où la graine la place.',
      failed: 'Certaines cartes vues ne sont pas là où la graine les place.',
      unavailable: 'Ce téléphone n’a pas gardé les cartes que vous avez vues.',
    },
  },
  deals: {
    title: 'Vos cartes',
    round: 'Manche {{number, number}}',
    redeal: 'Manche {{number, number}}, nouvelle donne',
    recorded: 'Notées pendant la partie',
    redealt: 'Redistribuées avec la graine',
    matching_one: '{{count}} carte correspond',
    matching_other: 'Les {{count}} cartes correspondent',
    different: 'Les cartes diffèrent',
  },
  values: {
    title: 'Vérifiez par vous-même',
    seed: 'Graine révélée',
    publishedHash: 'Empreinte publiée avant la donne',
    computedHash: 'SHA-256 de la graine, calculé ici',
    nonce: 'Nombre aléatoire de votre téléphone',
    share: 'Partager ces valeurs',
    nonces: 'Nombre aléatoire de chaque place',
  },
};
