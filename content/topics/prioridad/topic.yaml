title: Prioridad y usuarios vulnerables
order: 13
