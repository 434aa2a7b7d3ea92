title: Prioridad y usuarios vulnerables
order: 9
