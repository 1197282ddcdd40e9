export const fairness = {
  title: 'Verifica il mazzo',
  checking: 'Il telefono sta ridistribuendo le carte',
  loadFailed: 'Impossibile caricare il seed',
  verdict: {
    passed: {
      title: 'Mescolata regolare',
      message:
        'Il tuo telefono ha ripetuto la distribuzione dal seed svelato e ha ottenuto le stesse carte.',
    },
    failed: {
      title: 'La mescolata non torna',
      message:
        'I dati svelati sono diversi da quelli che il tuo telefono ha registrato durante la partita.',
    },
    unavailable: {
      title: 'Verifica parziale',
      message:
        'Nessun controllo è fallito, ma al tuo telefono mancano i dati per farli tutti e tre.',
    },
  },
  limit:
    'Questi controlli mostrano che la distribuzione ha seguito il seed. Online il server vede comunque tutte le carte.',
  status: { passed: 'Superato', failed: 'Fallito', unavailable: 'Non verificato' },
  checks: {
    title: 'Controlli',
    hash: {
      title: 'Seed fissato prima di dare le carte',
      passed: 'Il seed corrisponde all’hash pubblicato.',
      failed: 'Il seed non corrisponde all’hash pubblicato.',
      unavailable: 'Questo telefono non ha registrato l’hash pubblicato.',
    },
    nonce: {
      title: 'Il tuo telefono ha tagliato il mazzo',
      passed: 'Il suo numero casuale è stato usato per mescolare.',
      failed: 'Per mescolare è stato usato un numero diverso da quello inviato dal tuo telefono.',
      unavailable:
        'Hai preso posto a carte già date, o il numero casuale del tuo telefono è arrivato tardi.',
    },
    deal: {
      title: 'Stesse carte, date di nuovo',
      passed: 'Ogni carta che hai visto è dove la mette il seed.',
      failed: 'Alcune carte che hai visto non sono dove le mette il seed.',
      unavailable: 'Questo telefono non ha registrato le carte che hai visto.',
    },
  },
  deals: {
    title: 'Le tue carte',
    round: 'Mano {{number, number}}',
    redeal: 'Mano {{number, number}}, ridistribuita',
    recorded: 'Registrate durante la partita',
    redealt: 'Ricavate dal seed',
    matching_one: '{{count}} carta corrisponde',
    matching_other: '{{count}} carte, tutte uguali',
    different: 'Carte diverse',
  },
  values: {
    title: 'Controlla di persona',
    seed: 'Seed svelato',
    publishedHash: 'Hash pubblicato prima di dare le carte',
    computedHash: 'SHA-256 del seed, calcolato qui',
    nonce: 'Numero casuale del tuo telefono',
    share: 'Condividi questi valori',
    nonces: 'Numeri casuali di tutti i posti',
  },
};
