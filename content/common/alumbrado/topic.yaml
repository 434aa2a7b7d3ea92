title: Alumbrado
order: 8
