# The road
- name: Acera
  meaning: Zona junto a la calzada, elevada o no, por la que van los peatones.
  wordings: []
  sources: [LSV anexo I.58]
- name: Apartadero
  meaning: Ensanche junto a la calzada para apartar el vehículo y dejar libre el paso, en una emergencia o al cruzarse con otro en un tramo estrecho.
  sources: [Señal S-34, RGC art. 63.1]
- name: Arcén
  meaning: "Franja con suelo firme que hay al lado de la calzada. No es un carril: motos y coches solo la usan en casos excepcionales."
  sources: [LSV anexo I.61]
- name: Autopista
  meaning: Carretera solo para automóviles, con calzadas separadas para cada sentido y sin cruces al mismo nivel. Desde las fincas de al lado no se puede entrar en ella.
  wordings: []
  sources: [LSV anexo I.66]
- name: Autovía
  meaning: Carretera con calzadas separadas para cada sentido y sin cruces al mismo nivel. A diferencia de la autopista, las fincas de al lado pueden tener algún acceso a ella.
  sources: [LSV anexo I.67]
- name: Badén
  meaning: Parte hundida del suelo que atraviesa la vía. Lo que sobresale no es un badén, sino un resalto.
- name: Calzada
  meaning: "Parte de la vía por la que circulan los vehículos. La forman los carriles: no incluye el arcén ni la acera."
  sources: [LSV anexo I.55]
- name: Cambio de rasante
  meaning: Lugar donde cambia la pendiente de la vía, como lo alto de una cuesta. A menudo no deja ver lo que hay al otro lado.
- name: Carretera convencional
  meaning: "La carretera corriente: toda la que no es autopista, autovía ni vía para automóviles. Suele tener un carril para cada sentido."
  wordings: [carretera convencional, vía convencional]
  sources: [LSV anexo I.69]
- name: Carril
  meaning: Cada una de las bandas en que se divide la calzada, con líneas pintadas o sin ellas. En su ancho cabe una fila de coches.
  wordings: []
  sources: [LSV anexo I.56]
- name: Carril adicional
  meaning: Carril extra que se abre por un tiempo, con conos y señales, en una vía de doble sentido. Para que quepa, se circula también por los arcenes.
  sources: [RGC art. 42.1]
- name: Carril de aceleración
  meaning: Carril de entrada a una vía rápida. Sirve para ganar velocidad antes de unirse al tráfico.
- name: Carril de deceleración
  meaning: Carril de salida de una vía rápida. Sirve para frenar sin molestar a quienes siguen por ella.
- name: Carril reversible
  meaning: Carril que unas veces se usa en un sentido y otras en el contrario, según indiquen sus semáforos.
- name: Carril VAO
  meaning: Carril para vehículos con alta ocupación. Un coche suele necesitar varios ocupantes; una motocicleta puede usarlo aunque solo lleve a su conductor, y un ciclomotor, nunca.
  wordings: [carril VAO, VAO]
  sources: [LSV anexo I.57, RGC art. 35.2]
- name: Cebreado
  meaning: Zona del suelo pintada con franjas oblicuas y rodeada por una línea. No es un paso de cebra.
  wordings: [cebreado, cebreada]
- name: Firme
  meaning: El suelo preparado de la vía, sobre el que ruedan los vehículos. Su capa de arriba es el pavimento.
  wordings: [el firme, del firme]
- name: Glorieta
  meaning: "La rotonda: un cruce en el que se circula por un anillo, alrededor de una isleta central. Si una vía atraviesa la isleta, es una glorieta partida, que no cuenta como glorieta."
  sources: [LSV anexo I.63]
- name: Gravilla
  meaning: Piedras pequeñas y sueltas sobre el asfalto. Hacen que las ruedas resbalen.
- name: Intersección
  meaning: "Un cruce: el lugar donde dos o más vías se encuentran a la misma altura."
  sources: [LSV anexo I.62]
- name: Isleta
  meaning: Zona de un cruce, pintada o con bordillo, que los vehículos rodean y que ordena su paso.
- name: Marca vial
  meaning: Línea, flecha, palabra o dibujo pintado en el suelo de la vía. Es una señal más.
- name: Mediana
  meaning: Franja que separa las dos calzadas de una vía, una de cada sentido. Por ella no se circula.
  wordings: [una mediana, la mediana]
- name: Panel complementario
  meaning: Placa pequeña que acompaña a una señal y aclara a quién, dónde o cuándo se aplica.
- name: Paso a nivel
  meaning: Lugar donde una carretera o una calle cruza las vías del tren a su misma altura.
  sources: [LSV anexo I.64]
- name: Pavimento
  meaning: "La capa dura que cubre la vía: asfalto, hormigón o adoquines."
- name: Peralte
  meaning: Inclinación de la calzada en una curva, con el borde de fuera más alto que el de dentro. Ayuda a girar.
- name: Plataforma
  meaning: "Toda la parte de la carretera que es para los vehículos: la calzada más los arcenes."
  wordings: [la plataforma]
  sources: [LSV anexo I.54]
- name: Plataforma única
  meaning: Calle en la que la acera y la calzada están a la misma altura, sin bordillo.
- name: Poblado
  meaning: "Un pueblo o una ciudad: la zona con edificios que queda entre la señal de entrada y la de salida. «Fuera de poblado» quiere decir «en carretera»."
  sources: [LSV anexo I.70]
- name: Refugio
  meaning: Zona para peatones situada en medio de la calzada y protegida del tráfico. En un túnel, es el lugar donde ponerse a salvo.
  wordings: []
  sources: [LSV anexo I.60]
- name: Resalto
  meaning: Parte elevada del suelo que atraviesa la vía y obliga a pasar despacio. También se llama resalte.
  wordings: [resalto, un resalte, con resaltes]
- name: Travesía
  meaning: Tramo de una carretera que pasa por dentro de un pueblo o de una ciudad. Deja de serlo si hay una variante u otra vía alternativa a la que se puede acceder.
  sources: [LSV anexo I.71]
- name: Vado
  meaning: Entrada de vehículos a un garaje o a una finca a través de la acera. Una señal avisa de que hay que dejarla libre.
- name: Vía
  meaning: Cualquier calle, carretera o camino por el que se circula.
  wordings: []
- name: Vía interurbana
  meaning: Cualquier vía pública que está fuera de los pueblos y de las ciudades.
  wordings: [vía interurbana, interurbana, interurbano]
  sources: [LSV anexo I.72]
- name: Vía para automóviles
  meaning: Vía de una sola calzada reservada a los automóviles, sin accesos desde las fincas de al lado. Tiene su propia señal.
  sources: [LSV anexo I.68]
- name: Vía saturada
  meaning: Vía con tanto tráfico que se avanza muy despacio o a tirones.
- name: Vía urbana
  meaning: "Una calle: cualquier vía pública dentro de un pueblo o de una ciudad, salvo las travesías."
  sources: [LSV anexo I.73]

# Driving
- name: Adelantamiento
  meaning: Pasar delante de un vehículo que circula en tu mismo sentido, más despacio que tú. No lo es que, con la calzada llena de vehículos, tu fila avance más que la de al lado.
  wordings: []
  sources: [RGC art. 83.2]
- name: Advertencia acústica
  meaning: Aviso que se da con sonido, por ejemplo al tocar el claxon, también llamado bocina.
  wordings: [advertencia acústica, señal acústica]
- name: Advertencia óptica
  meaning: "Aviso que se ve: el que das con las luces o con el brazo."
  wordings: [advertencia óptica, señal óptica]
- name: Agente de la autoridad
  meaning: Policía o guardia civil que vigila y regula el tráfico.
- name: Ángulo muerto
  meaning: Zona cercana a un vehículo que su conductor no ve ni por los espejos.
- name: Cambio de dirección
  meaning: Girar a la derecha o a la izquierda para tomar otra vía o salir de la tuya.
- name: Cambio de sentido
  meaning: Dar la vuelta para volver por la misma vía por la que venías.
- name: Ceder el paso
  meaning: Dejar pasar a otro, sin obligarle a cambiar de golpe su camino ni su velocidad. Si hace falta, te detienes.
  wordings: []
- name: Detención
  meaning: Quedarse quieto con el vehículo por una emergencia, por el tráfico o para cumplir una norma, como en un semáforo en rojo. La parada, en cambio, la eliges tú.
  except: [la de detención, y de detención]
  sources: [LSV anexo I.80]
- name: Distancia de detención
  meaning: "Todo lo que recorres desde que ves un peligro hasta quedarte quieto: la distancia de reacción más la de frenado."
- name: Distancia de frenado
  meaning: Lo que recorres desde que empiezas a frenar hasta que el vehículo se queda quieto.
  wordings: [distancia de frenado, distancia de frenada]
- name: Distancia de reacción
  meaning: Lo que recorres desde que ves un peligro hasta que empiezas a frenar.
- name: Distancia de seguridad
  meaning: Hueco que dejas con el de delante para poder detenerte sin chocar si frena de golpe.
- name: Estacionamiento
  meaning: "Aparcar: dejar el vehículo quieto cuando no es una detención ni una parada."
  sources: [LSV anexo I.82]
- name: Incorporación
  meaning: Unirse al tráfico de una vía, por ejemplo al salir de un aparcamiento o de un garaje.
  wordings: [incorporación a la circulación]
- name: Inmovilización
  meaning: Que un vehículo se quede quieto, por el motivo que sea. También es la orden de un agente que le impide seguir circulando.
  wordings: [inmovilización, inmovilizado, inmovilizada]
- name: Línea de detención
  meaning: Línea pintada de lado a lado del carril. Marca dónde tienes que detenerte cuando toca hacerlo.
- name: Parada
  meaning: "Dejar el vehículo quieto menos de dos minutos, sin que el conductor lo abandone. La eliges tú: si te obliga el tráfico o un semáforo, es una detención."
  wordings: [la parada, una parada]
  except: [la parada de, la parada del, una parada de, una parada señalizada, la parada señalizada]
  sources: [LSV anexo I.81]
- name: Prioridad de paso
  meaning: El derecho a pasar antes que otro. También se llama preferencia.
  wordings: [prioridad de paso, preferencia de paso]
- name: Ráfagas
  meaning: Destellos cortos que se hacen con el faro para avisar a otro.
  wordings: [ráfagas de luz, dar ráfagas]
- name: Rebasar
  meaning: Pasar de un límite o de una línea. También es pasar junto a un obstáculo o a un vehículo que está quieto, lo que no es adelantar.
  wordings: [rebasar, rebasarlo, rebasarla, sobrepasar]
- name: Retención
  meaning: "Un atasco: tráfico detenido o que avanza muy despacio."
  wordings: [una retención]
  except: [una retención suave]
- name: Siniestro
  meaning: Un accidente de tráfico.
  wordings: [siniestro vial, siniestro]
- name: Tiempo de reacción
  meaning: Lo que tardas en actuar desde que ves un peligro. Si aumenta, reaccionas peor; si disminuye, mejor.
- name: Velocidad genérica
  meaning: El límite que vale en un tipo de vía cuando ninguna señal indica otro.
  wordings: [velocidad genérica, límite genérico, velocidad máxima genérica]

# People and vehicles
- name: Acompañante
  meaning: "El pasajero: quien viaja en el vehículo sin conducirlo."
- name: Automóvil
  meaning: "Vehículo de motor para llevar personas o cosas, salvo los especiales, como un tractor. No son solo los coches: la motocicleta es un automóvil, y el ciclomotor no."
  sources: [LSV anexo I.13]
- name: Autobús
  meaning: Automóvil para llevar personas que tiene más de nueve plazas, contando la del conductor.
  wordings: []
  sources: [LSV anexo I.16]
- name: Camión
  meaning: Automóvil para llevar mercancías, con la cabina separada del resto de la carrocería.
  wordings: []
  sources: [LSV anexo I.18]
- name: Ciclo
  meaning: Vehículo de dos o más ruedas que se mueve sobre todo con la fuerza de quien lo monta, como la bicicleta, también la de pedaleo asistido. No es un ciclomotor.
  sources: [LSV anexo I.7]
- name: Ciclomotor
  meaning: Vehículo pequeño, de dos, tres o cuatro ruedas, que de fábrica no pasa de 45 km/h. El de dos tiene un motor de hasta 50 cm³, o de hasta 4 kW si es eléctrico. No es una motocicleta.
  sources: [LSV anexo I.9]
- name: Conductor novel
  meaning: "Quien lleva menos de un año con su primer permiso de conducir. La tasa de alcohol reducida le dura más: dos años, y es cero mientras sea menor."
  wordings: [conductor novel, novel]
  sources: [RGVeh anexo XI.V-13, RGC art. 20, LSV art. 14.1]
- name: Conjunto de vehículos
  meaning: Un vehículo de motor junto con el remolque o el semirremolque que arrastra.
  sources: [LSV anexo I.24]
- name: Cuatriciclo
  meaning: Vehículo de cuatro ruedas con motor y menos peso que un coche, como los microcoches. El ligero es un ciclomotor; el pesado, no. También se escribe «cuadriciclo».
  wordings: [cuatriciclo, cuadriciclo]
- name: Derivado de turismo
  meaning: Vehículo de trabajo con la carrocería de un coche, pero con una sola fila de asientos.
  sources: [RGVeh anexo II]
- name: Escúter
  meaning: Moto en la que vas sentado con los pies delante, casi siempre con cambio automático. También se escribe «scooter».
  wordings: [escúter, scooter]
- name: Furgoneta
  meaning: Automóvil para llevar mercancías, con la cabina integrada en el resto de la carrocería. También se llama furgón.
  wordings: [furgón]
  sources: [RGVeh anexo II]
- name: Motocicleta
  meaning: Automóvil de dos ruedas, o de tres si lleva sidecar, que tiene más de 50 cm³ o puede pasar de 45 km/h.
  wordings: []
  sources: [LSV anexo I.14]
- name: Peatón
  meaning: Quien va a pie sin ser conductor. También quien va al paso en silla de ruedas o empuja una bicicleta o un ciclomotor de dos ruedas. Quien empuja una motocicleta o guía animales es conductor.
  wordings: []
  sources: [LSV anexo I.4, LSV anexo I.1]
- name: Remolque
  meaning: Vehículo que no se mueve por sí mismo, hecho para que lo arrastre un vehículo de motor.
  sources: [LSV anexo I.20]
- name: Remolque ligero
  meaning: Remolque, no agrícola, con una masa máxima autorizada que no pasa de 750 kg.
  sources: [LSV anexo I.21]
- name: Semirremolque
  meaning: Remolque que apoya buena parte de su peso sobre el vehículo que lo arrastra, como el de un tráiler.
  sources: [LSV anexo I.22]
- name: Sidecar
  meaning: Asiento con una rueda propia que va unido a un costado de la moto.
- name: Titular
  meaning: La persona a cuyo nombre está registrado un vehículo. El titular de un permiso es quien lo tiene, y el de una vía, el organismo al que pertenece.
  wordings: [titular del vehículo, titular de la motocicleta, titular de la moto]
  sources: [LSV anexo I.5]
- name: Triciclo
  meaning: Automóvil de tres ruedas simétricas, dos delante o dos detrás, que tiene más de 50 cm³ o puede pasar de 45 km/h. No es una moto con sidecar ni un ciclomotor de tres ruedas.
  wordings: [triciclo, vehículo de tres ruedas, motocicleta de tres ruedas]
  sources: [RGVeh anexo II]
- name: Turismo
  meaning: "El coche corriente: un automóvil para llevar personas, con al menos cuatro ruedas y nueve plazas como máximo, contando la del conductor."
  sources: [LSV anexo I.15]
- name: Usuario vulnerable
  meaning: Quien tiene más riesgo de salir herido en un choque, como un peatón, un ciclista o un motorista, que van sin carrocería. Por su edad, también son grupos vulnerables los niños, los jóvenes y los mayores.
- name: Vehículo articulado
  meaning: "Un vehículo de motor unido a un semirremolque: lo que se suele llamar tráiler."
  sources: [LSV anexo I.24]
- name: Vehículo de motor
  meaning: El que se mueve con un motor. No cuentan los ciclomotores, los tranvías, los patinetes eléctricos, las bicis de pedaleo asistido ni los vehículos para personas de movilidad reducida.
  wordings: [vehículo de motor, vehículo a motor]
  sources: [LSV anexo I.12, RGVeh anexo II]
- name: Vehículo de movilidad personal
  meaning: Vehículo eléctrico de una sola plaza cuya velocidad máxima de fábrica está entre 6 y 25 km/h, como el patinete eléctrico. No cuenta como vehículo de motor. Se abrevia VMP.
  wordings: [vehículo de movilidad personal, VMP]
  sources: [RGVeh anexo II]
- name: Vehículo de tracción animal
  meaning: Carro o carruaje del que tira un animal.
  wordings: [tracción animal]
- name: Vehículo especial
  meaning: Vehículo hecho para obras o servicios concretos que se sale de las condiciones técnicas normales, como una excavadora. También lo son la maquinaria agrícola, como el tractor, y sus remolques.
  sources: [LSV anexo I.25]
- name: Vehículo mixto adaptable
  meaning: Automóvil que puede llevar mercancías y hasta nueve personas, contando al conductor, y en el que se cambia carga por asientos.
  wordings: [vehículo mixto adaptable, vehículo mixto]
  sources: [LSV anexo I.19]
- name: Vehículo prioritario
  meaning: El de policía, bomberos, protección civil o asistencia sanitaria cuando va a una urgencia y lo avisa con sus señales.

# Masses and loads
- name: Carga indivisible
  meaning: La que es de una pieza y no se puede repartir para llevarla, como una viga o una escalera.
  wordings: [carga indivisible, indivisible]
- name: Gálibo
  meaning: El alto y el ancho máximos de un vehículo, o los que caben por un túnel o bajo un puente.
- name: Masa en carga
  meaning: Lo que pesa el vehículo en ese momento, con la carga y las personas que lleva.
  sources: [LSV anexo I.36]
- name: Masa en vacío
  meaning: Lo que pesa el vehículo solo, sin personas ni carga.
- name: Masa máxima autorizada
  meaning: Lo máximo que puede pesar un vehículo cargado para circular. Se abrevia MMA, y no cambia aunque vaya vacío.
  wordings: [masa máxima autorizada, MMA]
  sources: [LSV anexo I.37]
- name: Masa por eje
  meaning: El peso que apoyan en el suelo todas las ruedas de un mismo eje.
  sources: [LSV anexo I.38]
- name: Tara
  meaning: Lo que pesa el vehículo sin personas ni carga, pero con su combustible, sus líquidos, sus repuestos y sus herramientas.
  sources: [LSV anexo I.35]

# Lights
- name: Alumbrado
  meaning: Las luces del vehículo. El alumbrado público son las farolas.
- name: Amarillo auto
  meaning: El amarillo anaranjado de los intermitentes. También se llama ámbar.
- name: Amarillo selectivo
  meaning: Un amarillo claro, sin tono naranja, que pueden tener algunas luces delanteras, como la antiniebla. No es el de los intermitentes.
- name: Catadióptrico
  meaning: Pieza que brilla al reflejar la luz de otros faros. No tiene bombilla.
  sources: [LSV anexo I.44]
- name: Deslumbramiento
  meaning: Quedarse unos instantes sin ver bien por culpa de una luz fuerte.
- name: Indicador de dirección
  meaning: "El intermitente: la luz que avisa de que vas a girar o a moverte hacia un lado."
  wordings: [indicador de dirección, luz indicadora de dirección]
  sources: [LSV anexo I.46]
- name: Luz antiniebla
  meaning: La delantera ayuda a ver con niebla, nieve, tormenta o polvo. La trasera sirve para que te vean desde atrás cuando se ve muy poco.
  wordings: [luz antiniebla, alumbrado antiniebla, alumbrado delantero de niebla, luz de niebla]
  sources: [LSV anexo I.50, LSV anexo I.51]
- name: Luz de carretera
  meaning: "«Las largas»: la luz que ilumina muy lejos y puede deslumbrar. También se llama de largo alcance."
  wordings: [luz de carretera, largo alcance, alumbrado de carretera]
  sources: [LSV anexo I.40]
- name: Luz de cruce
  meaning: "«Las cortas»: la luz que ilumina por delante sin deslumbrar a los demás. También se llama de corto alcance."
  wordings: [luz de cruce, corto alcance, alumbrado de cruce]
  sources: [LSV anexo I.41]
- name: Luz de gálibo
  meaning: Luz colocada en lo alto de los bordes de un vehículo grande, para que se vea lo ancho que es.
  wordings: [luz de gálibo, las de gálibo, alumbrado de gálibo]
  sources: [LSV anexo I.48]
- name: Luz de posición
  meaning: Luz suave que muestra dónde está el vehículo y qué ancho tiene. Sirve para que te vean, no para ver.
  wordings: [luz de posición, alumbrado de posición]
  sources: [LSV anexo I.42, LSV anexo I.43]
- name: Señal de emergencia
  meaning: Todos los intermitentes parpadeando a la vez, para avisar de que el vehículo es un peligro en ese momento.
  wordings: [señal de emergencia, luz de emergencia]
  sources: [LSV anexo I.49]
- name: Testigo
  meaning: Luz pequeña del cuadro de mandos que avisa de que algo está encendido o falla. El testigo de desgaste es una marca del neumático.
  wordings: [este testigo, testigo luminoso]

# Mechanics and technique
- name: ABS
  meaning: Sistema que evita que las ruedas se bloqueen y patinen al frenar fuerte.
- name: Adherencia
  meaning: El agarre de los neumáticos al suelo. Con poca adherencia, las ruedas resbalan.
- name: Aerodinámica
  meaning: Lo bien que un vehículo corta el aire. La resistencia aerodinámica es la fuerza con que el aire lo frena.
  wordings: [resistencia aerodinámica, aerodinámica, aerodinámico]
- name: Amortiguador
  meaning: Pieza de la suspensión que frena los rebotes para que la rueda no se despegue del suelo.
- name: Aquaplaning
  meaning: Cuando el neumático no logra apartar el agua, flota sobre ella y deja de agarrar.
- name: Banda de rodadura
  meaning: La parte del neumático que toca el suelo. Sus surcos forman el dibujo.
- name: Basculante
  meaning: Brazo que une la rueda trasera al resto de la moto y la deja subir y bajar.
- name: Carburante
  meaning: "El combustible: gasolina o gasóleo."
- name: Cardán
  meaning: Eje que lleva la fuerza del motor a la rueda trasera en algunas motos, en lugar de una cadena.
- name: Carenado
  meaning: Cubierta que envuelve parte de la moto para cortar el aire y proteger del viento.
- name: Cilindrada
  meaning: "El tamaño del motor: el volumen de sus cilindros. Se mide en centímetros cúbicos (cm³)."
- name: Contramanillar
  meaning: Empujar un poco el puño del lado hacia el que quieres girar, para que la moto se incline hacia ese lado.
- name: Derrape
  meaning: Cuando una rueda pierde el agarre y resbala hacia un lado.
  wordings: [derrape, derrapar]
- name: Desembragar
  meaning: Apretar la maneta o pisar el pedal del embrague, para que el motor deje de empujar. Soltarlo es embragar.
- name: Efecto giroscópico
  meaning: La tendencia de una rueda que gira deprisa a mantenerse derecha. Ayuda a la moto a guardar el equilibrio.
- name: Embrague
  meaning: Mecanismo que une el motor con la caja de cambios o lo separa de ella. Se usa al empezar a andar y al cambiar de marcha.
- name: Estribera
  meaning: Cada apoyo de la moto en el que se pone un pie. También se llama reposapiés.
  wordings: [estribera, reposapiés]
- name: Freno de servicio
  meaning: El freno normal, el que manejas con la maneta o el pedal mientras circulas.
- name: Freno motor
  meaning: Lo que frena el propio motor cuando dejas de acelerar con una marcha puesta.
- name: Fuerza centrífuga
  meaning: El empuje hacia fuera que se nota en una curva. Crece con la velocidad.
- name: Griparse
  meaning: Quedarse agarrotado el motor porque sus piezas rozan sin aceite o se calientan demasiado.
- name: Habitáculo
  meaning: El interior de un coche, donde van las personas.
- name: Holgura
  meaning: El espacio libre o el juego que queda entre dos cosas. En la cadena de una moto, lo que sube y baja al empujarla.
- name: Horquilla
  meaning: Las dos barras que sujetan la rueda delantera de la moto y le sirven de suspensión.
- name: Kilovatio
  meaning: Unidad con la que se mide la potencia de un motor. Se abrevia kW.
  wordings: [kilovatio, kW]
- name: Maneta
  meaning: Palanca del manillar que se aprieta con los dedos, para frenar o para usar el embrague.
- name: Motor de explosión
  meaning: El motor de gasolina, en el que una chispa enciende el combustible.
- name: Presión de inflado
  meaning: "La fuerza del aire que hay dentro del neumático: lo hinchado que está."
- name: Punto muerto
  meaning: "Posición del cambio sin ninguna marcha puesta: el motor gira, pero no mueve el vehículo."
- name: Ralentí
  meaning: El ritmo lento al que gira el motor encendido cuando no aceleras.
- name: Reglaje
  meaning: El ajuste de una pieza, como el faro o los espejos. «Bien reglado» es «bien ajustado».
  wordings: [reglaje, reglado, reglada]
- name: Relación de marchas
  meaning: La marcha que llevas puesta. Las bajas o cortas, como la primera, dan fuerza; las altas o largas, velocidad.
  wordings: [relación de marchas, marcha corta, marcha larga]
- name: Ruedas motrices
  meaning: Las que reciben la fuerza del motor y mueven el vehículo.
  wordings: [rueda motriz]
- name: Seguridad activa
  meaning: Lo que ayuda a evitar un accidente, como los frenos, las luces o los neumáticos.
- name: Seguridad pasiva
  meaning: Lo que reduce el daño cuando el accidente ya ocurre, como el casco o el cinturón.
- name: Silenciador
  meaning: Parte del tubo de escape que reduce el ruido del motor.
  wordings: [silenciador, dispositivo silenciador]
- name: Tensado
  meaning: Lo tirante que está la cadena de la moto, o la operación de ajustarla.
- name: Transmisión
  meaning: "Las piezas que llevan la fuerza del motor a las ruedas: en muchas motos, el embrague, el cambio y la cadena."
  wordings: [sistema de transmisión, transmisión]
- name: Trazada
  meaning: El camino que sigue la moto dentro del carril al tomar una curva.
- name: Zapata
  meaning: "Pieza curva de un freno de tambor. No gira con la rueda: al frenar, se aprieta contra el tambor."

# Gear, health and papers
- name: Alcoholemia
  meaning: La cantidad de alcohol que hay en la sangre. La cifra que la mide se llama tasa.
- name: Aire espirado
  meaning: El aire que echas al soplar. En él se mide el alcohol durante un control.
- name: Analgésico
  meaning: Medicamento que calma el dolor.
- name: Ansiolítico
  meaning: "Medicamento que calma los nervios: un tranquilizante."
- name: Antihistamínico
  meaning: Medicamento contra la alergia.
- name: Casco integral
  meaning: Casco de una pieza que cubre toda la cabeza, también la barbilla. El casco abierto, o convencional, deja la cara al aire.
- name: Cotejada
  meaning: Se dice de la fotocopia que lleva una comprobación oficial de que es igual que el original.
- name: Homologado
  meaning: Que ha pasado las pruebas oficiales de seguridad y lleva una marca que lo demuestra.
  wordings: [homologado, homologada, homologación]
- name: Indumentaria
  meaning: La ropa y el equipo que llevas puestos.
- name: ITV
  meaning: "Inspección técnica de vehículos: la revisión obligatoria que comprueba, cada cierto tiempo, que un vehículo es seguro."
  wordings: [ITV, inspección técnica]
- name: Mentonera
  meaning: La parte del casco que protege la barbilla.
- name: Permiso de circulación
  meaning: El documento del vehículo que le permite circular y dice a nombre de quién está. No es el carné de conducir.
- name: Placa L
  meaning: La L blanca sobre fondo verde que se lleva detrás durante el primer año del primer permiso. La de las autoescuelas es azul.
  sources: [RGVeh anexo XI.V-13, RGVeh anexo XI.V-14]
- name: Somnolencia
  meaning: Tener sueño, o estar a punto de dormirse.
- name: Traje integral
  meaning: "Traje de moto que cubre todo el cuerpo: el mono."
- name: Visera
  meaning: La pantalla transparente del casco, que protege los ojos. También se llama visor.
  wordings: [visera del casco]

# The exam's wording
- name: A horcajadas
  meaning: Sentado con una pierna a cada lado, como a caballo.
- name: Adoptar
  meaning: Tomar. «Adoptar precauciones» es tener cuidado, y «adoptar una postura», colocarse de una manera.
- name: Aminorar
  meaning: Reducir. «Aminorar la marcha» es ir más despacio.
- name: Anterior
  meaning: "En un vehículo, lo de delante: la rueda anterior es la delantera."
  wordings: [parte anterior, rueda anterior]
- name: Con carácter general
  meaning: Lo que vale casi siempre. Si la pregunta lo dice, piensa en la regla y no en sus excepciones.
  wordings: [con carácter general, como norma general]
- name: Condiciones meteorológicas o ambientales
  meaning: El tiempo que hace, como lluvia, niebla o nieve, y lo que hay en el aire, como humo o polvo.
  wordings: [condiciones meteorológicas o ambientales, condiciones meteorológicas]
- name: Disminuir
  meaning: "Bajar, hacerse más pequeño. No siempre es malo: si disminuye tu tiempo de reacción, reaccionas antes."
  wordings: []
- name: Efectuar
  meaning: Hacer. «Efectuar un giro» es girar.
- name: Indistintamente
  meaning: "De una manera o de la otra: da igual cuál."
  wordings: [indistintamente, indiferente]
- name: Ingerir
  meaning: "Tomar por la boca: beber o comer. La ingesta es lo que se toma."
  wordings: [ingerir, ingerido, ingesta]
- name: Longitudinal
  meaning: A lo largo de la vía o del vehículo. Lo que va de lado a lado es transversal.
- name: Periódicamente
  meaning: Cada cierto tiempo, con regularidad.
- name: Posterior
  meaning: "En un vehículo, lo de atrás: la rueda posterior es la trasera."
  wordings: [parte posterior, rueda posterior, luz posterior]
- name: Precisar
  meaning: Necesitar. «¿Qué permiso se precisa?» es «¿qué permiso hace falta?».
  wordings: [se precisa]
- name: Prevalecer
  meaning: Mandar más. Entre dos señales que se contradicen, obedeces la que prevalece.
  wordings: [prevalecer, prevalece, prevalecen]
- name: Proporcional
  meaning: Que crece o baja a la vez que otra cosa. Una separación proporcional no tiene una cifra fija.
- name: Proseguir
  meaning: Continuar. «Proseguir la marcha» es seguir circulando.
- name: Provisto de
  meaning: Que lo lleva o lo tiene. «Provisto de casco» es «con casco». «Dotado de» significa lo mismo.
  wordings: [provisto, provista, dotado, dotada]
