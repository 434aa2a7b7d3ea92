title: Límites de velocidad y distancias
order: 4
