title: Frenada y curvas
order: 5
