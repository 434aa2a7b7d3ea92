title: Velocidad y distancia de seguridad
order: 7
