title: Frenada y curvas
order: 3
