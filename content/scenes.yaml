# The scenes that a mock exam shows with the questions that have no picture. docs/content.md explains the file.
scenes:
  desk: Unas llaves, una carpeta y un mapa sobre una mesa.
  garage: Una moto naranja en un garaje.
  gear: Un casco, una chaqueta y unas botas de moto en un recibidor.
  lookout: Una moto naranja aparcada en un mirador.
  panorama: Un valle visto desde lo alto, con una carretera y una ciudad junto al mar.
  parked-car: Un turismo azul a la puerta del garaje de una casa.
  petrol-station: Una gasolinera junto a la carretera.
  road-bridge: Una autovía que pasa bajo un puente.
  road-city: Una avenida arbolada entre bloques de pisos.
  road-city-night: Una avenida iluminada, de noche.
  road-country: Una carretera entre prados, con un turismo a lo lejos.
  road-crossroads: Un cruce de carreteras en el campo.
  road-fog: Una carretera con niebla.
  road-junction: Un cruce de calles.
  road-lake: Una curva junto a un embalse.
  road-lorry: Un camión que circula a lo lejos por una carretera.
  road-motorway: Una autovía de dos carriles por sentido.
  road-narrow: Un camino asfaltado, estrecho y parcheado, sin marcas viales.
  road-night: Una carretera de noche.
  road-olives: Una carretera recta entre olivares.
  road-rain: Una carretera mojada bajo la lluvia.
  road-roundabout: Una glorieta a las afueras de una ciudad.
  road-snow: Una carretera nevada entre pinos.
  road-street: Una calle de casas bajas, sin marcas viales.
  road-street-night: Una calle de noche.
  road-street-rain: Una calle mojada bajo la lluvia.
  road-sunset: Una carretera al anochecer.
  road-traffic: Una autovía con tráfico denso.
  road-tunnel: El interior de un túnel iluminado.
  road-tunnel-mouth: La boca de un túnel en la montaña.
  road-turbines: Una carretera por un páramo con aerogeneradores.
  road-village: Una carretera que se acerca a un pueblo blanco.
  saddle-autumn: Desde la moto, una carretera arbolada en otoño.
  saddle-avenue: Desde la moto, una avenida con palmeras.
  saddle-coast: Desde la moto, una curva a la izquierda junto al mar.
  saddle-country: Desde la moto, una carretera recta entre campos y colinas.
  saddle-forest: Desde la moto, una curva a la derecha en un pinar.
  saddle-junction: Desde la moto, un cruce de calles.
  saddle-motorway: Desde la moto, una autovía de dos carriles por sentido.
  saddle-mountain: Desde la moto, una carretera de montaña.
  saddle-night: Desde la moto, una carretera de noche.
  saddle-plain: Desde la moto, una recta entre trigales, con molinos a lo lejos.
  saddle-rain: Desde la moto, una carretera mojada bajo la lluvia.
  saddle-roundabout: Desde la moto, la entrada de una glorieta.
  saddle-street: Desde la moto, una calle de casas bajas.
  seat-country: Desde el asiento de un turismo, una carretera entre campos.
  seat-street: Desde el asiento de un turismo, una calle.
  square: Una plaza con soportales, árboles y un banco.
  workbench: Un banco de trabajo con herramientas.
  workshop: Un turismo en un taller.

topics:
  equipamiento:
    sections:
      Quién debe llevar casco: lookout
      Homologación, talla y cierre: gear
      Tipos de casco: garage
      Pantalla y gafas: gear
      Cuidado del casco: gear
      Guantes: lookout
      Calzado: garage
      Ropa y protecciones: garage
      Hacerse ver y chaleco reflectante: road-country
      Otros vehículos y exenciones: panorama
    questions:
      equipamiento-002: panorama
      equipamiento-019: saddle-night
      equipamiento-021: saddle-rain
      equipamiento-022: lookout
      equipamiento-023: lookout
      equipamiento-030: road-street
      equipamiento-035: road-street
      equipamiento-051: panorama
      equipamiento-111: road-street
  mandos-postura:
    sections:
      Los mandos: garage
      Arrancar y cambiar de marcha: saddle-country
      Instrumentos y testigos: road-lake
      La postura: lookout
      Equilibrio y dirección: saddle-plain
      El carenado: road-turbines
      Mover y apoyar la moto: garage
      Conducción eficiente: saddle-plain
    questions:
      mandos-postura-004: road-city
      mandos-postura-011: garage
      mandos-postura-025: road-street
      mandos-postura-043: saddle-mountain
      mandos-postura-044: saddle-avenue
      mandos-postura-046: saddle-motorway
      mandos-postura-107: road-traffic
      mandos-postura-115: saddle-mountain
  frenada-curvas:
    sections:
      El peso y los dos frenos: saddle-country
      Cómo frenar: saddle-plain
      Bloqueo y ABS: saddle-autumn
      Reacción, frenado y detención: saddle-country
      Bajadas prolongadas: saddle-mountain
      Antes de la curva: saddle-forest
      Dentro de la curva y a la salida: saddle-coast
      La inclinación: saddle-mountain
      La trazada: saddle-forest
    questions:
      frenada-curvas-010: saddle-rain
      frenada-curvas-020: saddle-rain
      frenada-curvas-030: road-snow
      frenada-curvas-037: saddle-roundabout
      frenada-curvas-042: lookout
  condiciones-adversas:
    sections:
      Pintura, metal y raíles: saddle-street
      Aceite, gravilla y hojas: saddle-forest
      Baches y escalones: road-narrow
      Lluvia y charcos: saddle-rain
      El aquaplaning: saddle-rain
      Niebla: road-fog
      Nieve y hielo: road-snow
      Viento: road-turbines
      Frío y calor: saddle-mountain
      De noche: saddle-night
    questions:
      condiciones-adversas-002: road-street-rain
      condiciones-adversas-006: road-street-rain
      condiciones-adversas-019: road-street-rain
      condiciones-adversas-021: garage
      condiciones-adversas-105: saddle-junction
      condiciones-adversas-106: saddle-plain
  pasajero-carga:
    sections:
      Cómo debe ir el pasajero: lookout
      Niños en la moto: saddle-coast
      Qué debe hacer el pasajero: saddle-avenue
      Conducir con más peso: saddle-mountain
      Cuánto puede sobresalir la carga: garage
      Cómo colocar el equipaje: lookout
      Con remolque: garage
      Con sidecar: saddle-country
      Circular en grupo: saddle-autumn
    questions:
      pasajero-carga-001: road-city
      pasajero-carga-018: road-lorry
      pasajero-carga-032: road-olives
      pasajero-carga-106: road-city-night
      pasajero-carga-107: saddle-country
  uso-via:
    sections:
      Las partes de la vía: road-country
      Qué carril usar: saddle-motorway
      Carril para tráfico lento: saddle-motorway
      Tu sitio dentro del carril: lookout
      Isletas y medianas: saddle-roundabout
      Carriles reservados: road-bridge
      Carriles reversibles y con conos: panorama
      El arcén y la acera: road-olives
      El arcén en un atasco: road-traffic
      El carril de emergencia: road-traffic
    questions:
      uso-via-003: lookout
      uso-via-007: square
      uso-via-014: square
      uso-via-027: lookout
      uso-via-030: square
      uso-via-103: square
  velocidad:
    sections:
      La velocidad adecuada: saddle-forest
      Límites fuera de poblado: saddle-country
      Límites en poblado: saddle-street
      Otros vehículos y adelantamientos: road-olives
      Velocidad mínima: saddle-motorway
      Distancia de seguridad: saddle-plain
      Distancia en túneles: road-tunnel
      Sanciones: desk
    questions:
      velocidad-008: saddle-motorway
      velocidad-009: saddle-motorway
      velocidad-011: lookout
      velocidad-012: lookout
      velocidad-025: saddle-motorway
      velocidad-026: saddle-motorway
      velocidad-027: saddle-motorway
      velocidad-028: road-lorry
      velocidad-032: saddle-country
      velocidad-034: road-traffic
      velocidad-036: saddle-street
      velocidad-039: panorama
      velocidad-041: saddle-rain
      velocidad-101: lookout
      velocidad-102: panorama
  senales:
    sections:
      Qué señal manda: saddle-country
      Agentes: saddle-junction
      Semáforos: saddle-junction
      Señales de peligro: saddle-forest
      Señales de prioridad: road-crossroads
      Entrada prohibida: saddle-street
      Otras prohibiciones: saddle-plain
      Obligación e indicación: square
      Vías reservadas y fin de obligación: saddle-avenue
      Tipos de vía y carteles: panorama
      Paneles y controles: road-bridge
      Marcas viales: saddle-forest
    questions:
      senales-106: panorama
  prioridad:
    sections:
      Cruces con señales: saddle-roundabout
      Cruces sin señales: saddle-junction
      Estrechamientos y pendientes: road-narrow
      Peatones y animales: square
      Niños y zonas de incertidumbre: saddle-street
      Ciclistas y patinetes: saddle-avenue
      Emergencias y autobuses: saddle-avenue
    questions:
      prioridad-021: saddle-country
  maniobras:
    sections:
      Antes de cualquier maniobra: saddle-motorway
      Giros y cambio de sentido: saddle-junction
      Cómo se adelanta: saddle-country
      Separación y velocidad al adelantar: saddle-street
      Dónde no se puede adelantar: lookout
      Parada y estacionamiento: square
      Dónde no parar ni estacionar: road-street
    questions:
      maniobras-012: panorama
      maniobras-013: road-lorry
      maniobras-014: saddle-motorway
      maniobras-027: saddle-country
      maniobras-036: saddle-country
      maniobras-040: road-tunnel-mouth
      maniobras-044: saddle-motorway
      maniobras-105: saddle-motorway
      maniobras-107: saddle-mountain
  luces-advertencias:
    sections:
      Luces obligatorias: road-sunset
      Luces opcionales y prohibidas: saddle-coast
      Con sidecar, tres o cuatro ruedas: road-village
      Cruce y carretera: saddle-night
      No deslumbrar: saddle-night
      Túneles e inmovilizaciones: road-tunnel-mouth
      Niebla y lluvia: road-fog
      Espejos retrovisores: road-olives
      Avisar de las maniobras: saddle-motorway
      Claxon y ráfagas: panorama
    questions:
      luces-advertencias-019: panorama
      luces-advertencias-021: saddle-country
      luces-advertencias-027: road-street-night
      luces-advertencias-038: saddle-rain
      luces-advertencias-045: road-street
      luces-advertencias-054: saddle-street
      luces-advertencias-055: road-traffic
      luces-advertencias-102: saddle-country
      luces-advertencias-110: road-narrow
      luces-advertencias-114: road-motorway
  mecanica:
    sections:
      El motor y su alimentación: garage
      Aceite y refrigeración: workbench
      Batería y bujía: garage
      Repostaje y escape: petrol-station
      La transmisión: workbench
      Los frenos: workbench
      Suspensión y dirección: garage
      Presión de los neumáticos: petrol-station
      Estado de los neumáticos: garage
      Seguridad activa y pasiva: lookout
      Ayudas a la conducción: saddle-motorway
    questions:
      mecanica-068: saddle-country
  estado-conductor:
    sections:
      Tasas de alcohol: saddle-avenue
      Cómo actúa el alcohol: square
      Controles y sanciones: road-city-night
      Drogas: road-street-night
      Medicamentos, salud y emociones: road-village
      Fatiga: saddle-plain
      Sueño: saddle-autumn
      Distracciones: saddle-roundabout
    questions:
      estado-conductor-047: saddle-rain
      estado-conductor-048: desk
  accidentes:
    sections:
      Por qué hay accidentes: road-lake
      Dónde, cuándo y a quién: panorama
      Los riesgos de la moto: lookout
      Si te caes: saddle-forest
      La obligación de ayudar: road-olives
      Proteger y avisar: road-country
      Socorrer al herido: road-village
      Si está inconsciente: road-lake
      Si no respira: road-city
      Hemorragias, heridas y quemaduras: road-turbines
      Averías y golpes sin heridos: road-motorway
    questions:
      accidentes-042: road-olives
      accidentes-121: saddle-junction
      accidentes-122: saddle-junction
  permisos:
    sections:
      Tipos de vehículo: panorama
      Permisos y edades: saddle-avenue
      El permiso A1: saddle-coast
      El permiso A2: saddle-mountain
      Los permisos A y B: road-village
      Vigencia y renovación: desk
      Restricciones y adaptaciones: desk
      El conductor novel: saddle-street
      Los puntos: saddle-roundabout
  documentacion:
    sections:
      Los tres documentos: desk
      Qué dice cada papel: desk
      El titular y sus trámites: desk
      Cuándo toca la ITV: garage
      El resultado de la ITV: panorama
      El seguro obligatorio: saddle-country
      Qué paga el seguro: saddle-autumn
      La matrícula: road-city
      Qué llevar en la moto: lookout
    questions:
      documentacion-111: workbench
  senalizacion-vertical:
    sections:
      Formas y colores: road-country
      Velocidad: road-lorry
      Prioridad: road-crossroads
      Peligros del trazado y del firme: road-lake
      Cruces y pasos a nivel: road-crossroads
      Personas y animales: road-village
      Entrada prohibida: road-street
      Camiones, masas y dimensiones: road-lorry
      Giros y adelantamientos: road-olives
      Parada y estacionamiento: road-street
      Obligación: road-roundabout
      Vías reservadas: road-city
      Indicaciones: road-village
      Carriles: road-motorway
      Carteles y paneles: road-bridge
    questions:
      senales-009: square
  agentes-semaforos-marcas:
    sections:
      Qué señal manda: road-city
      Señales de los agentes: road-junction
      Señales desde un vehículo: road-country
      Obras y balizamiento: road-olives
      Semáforos circulares: road-junction
      Semáforos de carril y especiales: road-bridge
      Líneas longitudinales: road-olives
      Marcas transversales: road-junction
      Flechas y señales pintadas: road-city
      Marcas amarillas: road-street
      Otras marcas: road-bridge
  preferencia-paso:
    sections:
      Cruces con señales: road-junction
      Cruces sin señales: road-crossroads
      Estrechamientos y pendientes: road-narrow
      Peatones y animales: road-crossroads
      Ciclistas: road-city
      Pasos a nivel y puentes móviles: panorama
      Vehículos prioritarios y autobuses: road-city
    questions:
      prioridad-017: panorama
      prioridad-019: square
      prioridad-020: road-street
      prioridad-021: road-olives
  limites-distancias:
    sections:
      La velocidad adecuada: road-lake
      Cuándo moderar la velocidad: road-olives
      Límites fuera de poblado: road-olives
      Vehículos con límite propio: road-turbines
      Límites en poblado: road-city
      Velocidad mínima: road-country
      Reacción, frenado y detención: road-turbines
      Distancia de seguridad: road-country
      Hueco para quien adelanta: panorama
      Distancia en túneles: road-tunnel
    questions:
      limites-distancias-006: road-motorway
      luces-advertencias-056: road-motorway
      velocidad-004: road-lake
      velocidad-012: lookout
      velocidad-022: panorama
      velocidad-027: road-motorway
  via-carriles:
    sections:
      Las partes de la vía: road-olives
      Clases de vías: desk
      Por la derecha: lookout
      Qué carril usar: square
      Carril bus y carril VAO: road-bridge
      Carriles reversibles y con conos: panorama
      El arcén: road-olives
      Quién puede ir por autopistas y autovías: road-motorway
      Atascos y nieve: road-traffic
    questions:
      condiciones-adversas-032: road-snow
      uso-via-003: lookout
      via-carriles-001: road-traffic
      via-carriles-003: petrol-station
      via-carriles-008: road-narrow
      via-carriles-009: road-motorway
  giros-incorporacion:
    sections:
      Avisar de las maniobras: road-city
      Señales con el brazo: road-street
      Claxon y ráfagas: panorama
      Incorporarse a la circulación: road-street
      Carriles de aceleración y deceleración: road-motorway
      Cambios de carril y glorietas: road-roundabout
      Girar a la derecha o a la izquierda: road-junction
      Cambio de sentido: road-street
      Marcha atrás: seat-street
    questions:
      giros-incorporacion-004: road-narrow
      giros-incorporacion-006: petrol-station
      giros-incorporacion-016: road-street
      giros-incorporacion-020: panorama
      giros-incorporacion-026: road-narrow
      giros-incorporacion-031: road-street
      giros-incorporacion-034: road-narrow
      luces-advertencias-055: road-traffic
      maniobras-002: road-motorway
      maniobras-040: road-tunnel-mouth
  adelantamiento:
    sections:
      Antes de adelantar: road-lorry
      Por la izquierda o por la derecha: road-motorway
      Durante el adelantamiento: road-lorry
      Separación lateral: road-lorry
      Cuando te adelantan: road-lorry
      Dónde no se puede adelantar: panorama
      Rebasar con línea continua: lookout
    questions:
      adelantamiento-007: road-traffic
      adelantamiento-017: road-crossroads
      maniobras-012: panorama
      maniobras-014: road-motorway
      maniobras-019: road-tunnel-mouth
      maniobras-023: road-city
      maniobras-027: road-olives
      maniobras-033: lookout
      velocidad-025: road-motorway
  alumbrado:
    sections:
      Las luces de un vehículo: road-sunset
      Cuándo hay que encender las luces: road-sunset
      Cruce o carretera: road-night
      Deslumbramiento: road-night
      Con mala visibilidad: road-fog
      Luces durante el día: road-olives
      Vehículo inmovilizado: road-night
      Gálibo y luz amarilla V-2: road-lorry
      Reglaje y averías: workshop
    questions:
      alumbrado-002: road-bridge
      alumbrado-003: road-city-night
      alumbrado-004: road-street-night
      alumbrado-007: road-tunnel-mouth
      alumbrado-012: road-rain
      alumbrado-018: road-street-night
      alumbrado-019: road-street-night
      alumbrado-020: road-fog
      alumbrado-034: road-night
      alumbrado-036: road-night
      alumbrado-039: road-street-night
      luces-advertencias-019: panorama
  inmovilizaciones:
    sections:
      Tres formas de inmovilizarse: square
      Dónde y cómo colocarse: road-street
      Dónde no parar ni estacionar: road-city
      Dónde solo se prohíbe estacionar: road-street
      Al dejar el vehículo: road-street
      Avería o accidente: road-olives
      Baliza V-16 y chaleco: road-turbines
      Túneles: road-tunnel
    questions:
      accidentes-043: road-motorway
      accidentes-044: road-motorway
      inmovilizaciones-010: road-lake
      inmovilizaciones-025: panorama
      inmovilizaciones-026: panorama
      inmovilizaciones-031: road-night
      inmovilizaciones-033: road-traffic
      inmovilizaciones-040: road-tunnel-mouth
      inmovilizaciones-041: road-motorway
      maniobras-036: road-olives
      maniobras-044: road-motorway
  usuarios-vulnerables:
    sections:
      Niños y personas mayores: square
      Atropellos: road-street
      Peatones en carretera: road-olives
      Ciclistas en carretera: road-lake
      Casco, luces y pasajeros de la bicicleta: road-village
      Bicicletas y patinetes en ciudad: road-street
      Vehículos de movilidad personal: road-city
      Motos y ciclomotores: road-city
      Animales en la vía: road-turbines
    questions:
      accidentes-006: panorama
      condiciones-adversas-019: road-street-rain
      usuarios-vulnerables-015: road-night
      usuarios-vulnerables-022: road-city
      usuarios-vulnerables-023: road-night
      usuarios-vulnerables-026: road-village
      usuarios-vulnerables-027: road-traffic
  carga-personas:
    sections:
      Plazas y masa: parked-car
      Pasajeros y animales: parked-car
      El pasajero de una motocicleta: lookout
      Cómo se coloca la carga: petrol-station
      Cuánto puede sobresalir: parked-car
      Vehículos de mercancías: petrol-station
      La carga en una motocicleta: garage
      Cómo se señaliza: road-night
      Carga y descarga: road-street
    questions:
      carga-personas-020: road-lorry
      pasajero-carga-003: lookout
      pasajero-carga-017: lookout
  seguridad-vehiculo:
    sections:
      Seguridad activa y pasiva: workshop
      El cinturón de seguridad: seat-street
      Quién puede ir sin cinturón: seat-street
      Cómo se coloca el cinturón: seat-country
      El reposacabezas: seat-country
      El airbag: seat-country
      Niños a bordo: parked-car
      Casco y equipo del motorista: garage
      Espejos y visibilidad: road-village
      El puesto de conducción: seat-country
      Ayudas a la conducción: seat-country
    questions:
      equipamiento-035: road-street
      equipamiento-053: panorama
      mandos-postura-005: garage
      mecanica-069: garage
      seguridad-vehiculo-002: road-city
      seguridad-vehiculo-041: road-olives
      seguridad-vehiculo-042: panorama
      seguridad-vehiculo-060: seat-street
  mantenimiento:
    sections:
      Presión de los neumáticos: petrol-station
      Estado de los neumáticos: workshop
      Reventones y repuestos: workshop
      Los frenos: workbench
      Frenadas de emergencia: seat-country
      Suspensión y transmisión: workbench
      Motor y niveles: workbench
      Testigos y humos: workshop
    questions:
      frenada-curvas-012: saddle-country
      mantenimiento-012: seat-country
  conduccion-segura:
    sections:
      Lluvia y granizo: road-rain
      Charcos y aquaplaning: road-rain
      Nieve y hielo: road-snow
      Cadenas y neumáticos de invierno: workshop
      Viento: road-turbines
      Niebla, polvo y humo: road-fog
      Curvas, bajadas y derrapes: road-lake
      Hojas, gravilla y barro: road-rain
      Conducción preventiva: road-city
      Conducción eficiente: petrol-station
      Ruido, humos y residuos: petrol-station
      Distintivos y zonas de bajas emisiones: road-city
    questions:
      conduccion-segura-025: road-traffic
      conduccion-segura-028: seat-street
      conduccion-segura-039: road-motorway
      mandos-postura-043: saddle-mountain
      mandos-postura-044: road-city
  alcohol-drogas:
    sections:
      Tasas de alcohol: road-city-night
      Efectos del alcohol: square
      Cómo sube y baja la tasa: square
      Las pruebas: road-roundabout
      Sanciones y delitos: desk
      Drogas: road-street-night
      Medicamentos: road-village
  fatiga-distracciones:
    sections:
      La fatiga y sus síntomas: road-olives
      Cómo evitar la fatiga: road-turbines
      El sueño: desk
      Distracciones: road-village
      El teléfono móvil: road-city
      Navegador y pantallas: road-roundabout
      Enfermedades y alergias: road-country
      Emociones y edad: road-sunset
    questions:
      estado-conductor-047: road-rain
      fatiga-distracciones-002: road-motorway
      fatiga-distracciones-012: road-narrow
      fatiga-distracciones-022: road-motorway
      fatiga-distracciones-029: road-motorway
  siniestros-auxilio:
    sections:
      Los factores de riesgo: road-lake
      Lo que cuestan los accidentes: desk
      Dónde y cuándo ocurren: panorama
      Los jóvenes: road-sunset
      Qué te exige la ley: road-village
      Proteger y avisar: road-country
      Socorrer al herido: road-olives
      Si está inconsciente: road-lake
      Si no respira: road-city
      Hemorragias, heridas y quemaduras: road-turbines
    questions:
      accidentes-023: road-street
  tramites-sanciones:
    sections:
      Qué es cada vehículo: petrol-station
      El permiso B: parked-car
      Vigencia del permiso: desk
      Los puntos: road-roundabout
      Recuperar los puntos: desk
      Multas y responsables: road-city
      Los documentos: desk
      La ITV: workbench
      El seguro obligatorio: road-village
      Matrículas y remolques: petrol-station
      Señales en los vehículos: road-lorry
    questions:
      documentacion-024: desk
      permisos-024: desk
      tramites-sanciones-002: desk
      tramites-sanciones-004: desk
      tramites-sanciones-026: desk
