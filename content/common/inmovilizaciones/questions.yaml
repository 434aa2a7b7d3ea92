- id: inmovilizaciones-001
  section: Dónde no parar ni estacionar
  text: ¿Puede el turismo efectuar una parada en este lugar para que baje un acompañante?
  picture:
    name: road-park-zebra
    alt: Un turismo con los cuatro intermitentes encendidos está junto al bordillo, sobre unas bandas blancas anchas que van de acera a acera.
  options:
    - wrong: Sí, mientras no haya peatones cruzando.
    - wrong: Sí, si enciende la señal de emergencia.
    - right: No.
      was: No, ahí no se puede parar ni estacionar.
  explanation: >-
    En los pasos para peatones, igual que en los de ciclistas y en los pasos a nivel, está prohibida
    incluso la parada más breve. El vehículo corta el paso y tapa a quien va a cruzar, y las luces
    de emergencia no lo autorizan.
  sources: [RGC art. 94.1.b]
  frequent: true

- id: inmovilizaciones-002
  section: Al dejar el vehículo
  text: En esta situación, ¿qué debe hacer para salir del turismo naranja por el lado de la calzada?
  picture:
    name: road-door-cyclist
    alt: Un turismo naranja está aparcado junto a la acera, con el arco que recorrería su puerta marcado a trazos. Un ciclista se acerca por detrás, por el lado de la calzada.
  options:
    - wrong: Entreabrir la puerta como aviso y esperar a que el ciclista se aparte.
    - right: Esperar a que pase el ciclista antes de abrir.
    - wrong: Abrir con precaución, pues el ciclista debe guardar la separación lateral.
  explanation: >-
    Está prohibido abrir una puerta o bajarse sin comprobar que no se pone en peligro ni se estorba
    a nadie, sobre todo a los ciclistas. Una puerta entreabierta no es un aviso: basta para tirarlo
    o hacer que se desvíe hacia el tráfico.
  sources: [RGC art. 114.1]

- id: inmovilizaciones-003
  section: Avería o accidente
  text: ¿Dónde debe inmovilizar su turismo si se le pincha una rueda en una carretera?
  options:
    - right: Fuera de la calzada, siempre que sea factible.
    - wrong: En el propio carril, lo antes posible, para no dañar la rueda.
    - wrong: En la calzada, junto al borde derecho y sin ocupar el arcén.
  explanation: >-
    Un vehículo averiado debe salir de la calzada cuanto antes y quedar, si se puede, bien estacionado a
    la derecha. Estropear un neumático importa mucho menos que quedarse quieto en un carril. Si lo que cae
    a la calzada es la carga, hay que señalizarla y hacer que se retire cuanto antes.
  sources: [RGC art. 130.1, RGC art. 90.1]

- id: inmovilizaciones-004
  section: Tres formas de inmovilizarse
  text: ¿Cómo se considera una inmovilización de cinco minutos ante un paso a nivel cerrado?
  options:
    - wrong: Un estacionamiento, por superar los dos minutos.
    - right: Una detención.
    - wrong: Una parada, por no abandonar el vehículo.
  explanation: >-
    Cuando la inmovilización la impone el tráfico, una norma o una emergencia, es una detención,
    dure lo que dure. El límite de dos minutos solo sirve para distinguir las voluntarias: parada o
    estacionamiento.
  sources: [LSV anexo I.80, LSV anexo I.81, LSV anexo I.82]

- id: inmovilizaciones-005
  section: Tres formas de inmovilizarse
  text: Para que una inmovilización voluntaria se considere parada, es preciso que...
  options:
    - right: dure menos de dos minutos y el conductor no abandone el vehículo.
    - wrong: dure menos de cinco minutos y el motor siga en marcha.
    - wrong: dure menos de dos minutos, aunque el conductor se aleje.
  explanation: >-
    La parada reúne dos condiciones: menos de dos minutos y conductor presente. Si falla cualquiera
    de ellas, es un estacionamiento. Que el motor siga en marcha no cuenta.
  sources: [LSV anexo I.81, LSV anexo I.82]

- id: inmovilizaciones-006
  section: Dónde y cómo colocarse
  text: En esta vía urbana de doble sentido, ¿qué turismo está estacionado en el lado correcto?
  picture:
    name: road-park-sides
    alt: "Calle de doble sentido. Los dos turismos miran hacia el mismo lado: el 1 está junto al bordillo de su izquierda y el 2, junto al de su derecha."
  options:
    - wrong: Solo el 1.
    - wrong: Los dos.
    - right: Solo el 2.
  explanation: >-
    En una calle de doble sentido se para y se estaciona lo más cerca posible del borde derecho,
    según el sentido de la marcha. El lado izquierdo solo vale en las calles de sentido único.
  sources: [RGC art. 90.2]

- id: inmovilizaciones-008
  section: Dónde y cómo colocarse
  text: Como norma general, la parada y el estacionamiento se realizan situando el vehículo...
  options:
    - wrong: en batería, para aprovechar mejor el espacio.
    - wrong: paralelo u oblicuo al borde, indistintamente.
    - right: paralelo al borde de la calzada.
  explanation: >-
    La regla es aparcar en línea, paralelo al borde, y aprovechando bien el sitio. La batería, en
    oblicuo o en perpendicular, es una excepción para cuando las características de la vía u otras
    circunstancias lo aconsejan.
  sources: [RGC art. 92.1, RGC art. 92.2]

- id: inmovilizaciones-009
  section: Dónde y cómo colocarse
  text: ¿Está bien estacionada en la vía pública una autocaravana con el toldo extendido sobre la acera y las patas estabilizadoras bajadas?
  options:
    - right: No, no puede extender el toldo ni apoyarse en las patas.
    - wrong: Sí, mientras no vierta líquidos del habitáculo.
    - wrong: No, debe recoger el toldo, pero puede mantener las patas.
  explanation: >-
    Una autocaravana, que es un vehículo con vivienda, debe cumplir tres condiciones al estacionar:
    no desplegar nada fuera de su perímetro, descansar solo sobre los neumáticos, con calzos si hace
    falta, y no verter fluidos.
  sources: [RGC art. 92.4]
  reform: true

- id: inmovilizaciones-010
  section: Dónde no parar ni estacionar
  text: En las proximidades de una curva de visibilidad reducida está prohibido...
  options:
    - wrong: estacionar, pero no parar.
    - right: parar y estacionar.
    - wrong: parar, solo en vías interurbanas.
  explanation: >-
    En curvas y cambios de rasante sin visibilidad, y también cerca de ellos, no se puede parar ni
    estacionar, en ciudad o en carretera. Quien llega se encontraría el vehículo sin tiempo para
    frenar.
  sources: [RGC art. 94.1.a, RGC art. 94.2.a]
  frequent: true

- id: inmovilizaciones-011
  section: Dónde no parar ni estacionar
  text: ¿Puede parar un momento en un paso inferior urbano bien iluminado para recoger a una persona?
  options:
    - right: No.
      was: No, está prohibido igual que en un túnel.
    - wrong: Sí, por estar dentro de poblado.
    - wrong: Sí, ahí solo se prohíbe estacionar.
  explanation: >-
    Un paso inferior es un tramo que cruza por debajo de otra vía. En él, como en los túneles, no se
    puede parar ni estacionar, sean cuales sean su longitud, su iluminación y sus carriles.
  sources: [RGC art. 94.1.a]

- id: inmovilizaciones-012
  section: Dónde no parar ni estacionar
  text: En la zona reservada que indica esta señal, de uso exclusivo del transporte público urbano, ¿puede parar un turismo?
  picture:
    name: sign-s-19
    alt: Señal rectangular azul con un autobús negro sobre un recuadro blanco.
  options:
    - wrong: Sí, para recoger o dejar viajeros y sin bajarse.
    - wrong: Sí, mientras no se acerque ningún autobús.
    - right: No, ni parar ni estacionar.
  explanation: >-
    La señal marca una parada de autobuses. En las zonas de uso exclusivo del transporte público
    urbano, como en el carril bus, los demás vehículos no pueden parar ni un momento, venga o no el
    autobús.
  sources: [RGC art. 94.1.i, Señal S-19]
  frequent: true

- id: inmovilizaciones-013
  section: Dónde no parar ni estacionar
  text: Para dejar a un acompañante, ¿puede parar su turismo unos segundos sobre un carril bici?
  options:
    - wrong: Sí, ahí solo se prohíbe estacionar.
    - right: No, y hacerlo es una infracción grave.
    - wrong: No, pero solo es infracción grave estacionar.
  explanation: >-
    En los carriles reservados, sean para bicicletas o para autobuses, está prohibido parar y
    estacionar. Desde 2022 la ley cita las dos cosas como infracción grave en las vías ciclistas:
    obligan al ciclista a salir al tráfico.
  sources: [RGC art. 94.1.h, LSV art. 76.d]
  reform: true

- id: inmovilizaciones-014
  section: Dónde no parar ni estacionar
  text: Sin tener la tarjeta que lo autoriza, ¿qué puede hacer en una plaza señalizada para uso exclusivo de personas con discapacidad?
  options:
    - wrong: Parar, sin abandonar el vehículo.
    - wrong: Estacionar, fuera del horario comercial.
    - right: Ni parar ni estacionar.
  explanation: >-
    Estas plazas deben estar siempre libres para quien las necesita, así que se prohíbe incluso la
    parada. No son como las zonas de carga y descarga, donde lo prohibido es estacionar.
  sources: [RGC art. 94.1.j, RGC art. 94.2.d]

- id: inmovilizaciones-017
  section: Dónde no parar ni estacionar
  text: A esta distancia de la línea continua, ¿se considera que el turismo estacionado obstaculiza gravemente la circulación?
  picture:
    name: road-park-narrow
    alt: Un turismo está aparcado junto al bordillo. Entre él y la línea continua del centro de la calzada hay 2,5 metros.
  options:
    - right: Sí, porque deja menos de 3 metros.
    - wrong: No, porque deja más de 2 metros.
    - wrong: No, porque está junto al borde derecho.
  explanation: >-
    Si entre el vehículo y una línea continua, o el borde opuesto de la calzada, quedan menos de 3
    metros, los demás no caben con holgura. Se considera un obstáculo grave, por bien arrimado que
    esté.
  sources: [RGC art. 91.2.a]

- id: inmovilizaciones-018
  section: Dónde no parar ni estacionar
  text: Parar en una isleta o en una mediana, donde no circulan otros vehículos, es...
  options:
    - wrong: una infracción leve.
    - wrong: correcto, si no se abandona el vehículo.
    - right: una infracción grave.
  explanation: >-
    Isletas, medianas y separadores sirven para encauzar el tráfico. Parar o estacionar en ellos se
    considera hacerlo en un lugar peligroso o que obstaculiza gravemente, aunque el conductor siga
    al volante.
  sources: [RGC art. 91.2.e, RGC art. 91.3]

- id: inmovilizaciones-019
  section: Dónde solo se prohíbe estacionar
  text: Delante de una salida de garaje con esta señal, ¿puede parar un minuto, sin bajarse del turismo?
  picture:
    name: sign-r-308e
    alt: Placa blanca con un disco azul de borde rojo, cruzado por una barra, y la palabra «vado».
  options:
    - right: Sí, si no obstaculiza la entrada o salida de vehículos.
    - wrong: No, la señal prohíbe parar y estacionar.
    - wrong: Sí, y también estacionar si el garaje es suyo.
  explanation: >-
    Un vado es un acceso de vehículos a un inmueble. Ante él está prohibido estacionar, también a su
    titular. La parada se permite mientras no estorbe a quien vaya a entrar o salir.
  sources: [RGC art. 94.2.f, RGC art. 91.2.c, Señal R-308e]

- id: inmovilizaciones-020
  section: Dónde solo se prohíbe estacionar
  text: En una zona señalizada para carga y descarga, durante sus horas de utilización, ¿puede estacionar un turismo particular?
  options:
    - wrong: No, salvo que deje encendida la señal de emergencia.
    - right: No, aunque el conductor permanezca dentro.
    - wrong: Sí, si el conductor permanece dentro para retirarlo.
  explanation: >-
    En las zonas de carga y descarga no se estaciona, con o sin luces de emergencia, y hacerlo en su
    horario es infracción grave. Quedarse al volante no lo evita: a partir de dos minutos ya es un
    estacionamiento.
  sources: [RGC art. 94.2.c, RGC art. 91.2.g, LSV anexo I.81]
  frequent: true

- id: inmovilizaciones-021
  section: Dónde solo se prohíbe estacionar
  text: ¿Es correcto estacionar un turismo con dos ruedas sobre la acera para no estrechar la calzada?
  options:
    - wrong: Sí, dejando 1,5 metros libres de acera.
    - wrong: Sí, en las calles de sentido único.
    - right: No, está prohibido aunque quede paso para los peatones.
  explanation: >-
    Está prohibido estacionar sobre aceras, paseos y demás zonas para peatones, con todo el coche o
    con una parte. La excepción que pueden hacer los ayuntamientos es para los vehículos de dos
    ruedas.
  sources: [RGC art. 94.2.e, RGC art. 156.2]

- id: inmovilizaciones-023
  section: Al dejar el vehículo
  text: Al estacionar así un turismo con cambio manual, además de accionar el freno de estacionamiento, ¿qué debe dejar colocado?
  picture:
    name: car-slope-up
    alt: Un turismo en una calle en cuesta, con la parte delantera más alta que la trasera.
  options:
    - wrong: La marcha atrás.
    - right: La primera velocidad.
    - wrong: El punto muerto.
  explanation: >-
    En pendiente ascendente se deja la primera: con el motor parado, la marcha engranada sujeta el
    coche si falla el freno de mano. La marcha atrás es para las bajadas, y en punto muerto las
    ruedas quedan libres.
  sources: [RGC art. 92.3.b, RGC art. 92.3.c]

- id: inmovilizaciones-024
  section: Al dejar el vehículo
  text: Al abandonar el turismo de la imagen, provisto de caja de cambios manual, debe dejar...
  picture:
    name: car-slope-down
    alt: Un turismo en una calle en cuesta, con la parte delantera más baja que la trasera.
  options:
    - wrong: la primera velocidad y el freno de estacionamiento.
    - wrong: la marcha atrás, sin el freno de estacionamiento.
    - right: la marcha atrás y el freno de estacionamiento.
  explanation: >-
    Cuesta abajo se deja puesta la marcha atrás, la contraria al sentido en que rodaría el coche. El
    freno de estacionamiento se acciona siempre, también en llano. Con cambio automático se usa la
    posición P.
  sources: [RGC art. 92.3.b, RGC art. 92.3.c]

- id: inmovilizaciones-025
  section: Al dejar el vehículo
  text: ¿Puede calzar con piedras un turismo con remolque estacionado en una pendiente pronunciada?
  options:
    - wrong: Sí, retirándolas al reanudar la marcha.
    - wrong: No, solo se calzan los camiones y los autobuses.
    - right: No, debe usar calzos o apoyar una rueda directriz en el bordillo.
  explanation: >-
    Un coche con remolque es un conjunto de vehículos, y en una pendiente sensible debe quedar
    calzado, además de frenado. Valen los calzos, que son cuñas hechas para eso, o una rueda
    delantera contra el bordillo. Las piedras, no.
  sources: [RGC art. 92.3.d]

- id: inmovilizaciones-026
  section: Al dejar el vehículo
  text: Para calzar un conjunto de vehículos contra el bordillo en una pendiente ascendente, las ruedas directrices se inclinan...
  options:
    - wrong: hacia fuera de la calzada.
    - right: hacia el centro de la calzada.
    - wrong: hacia cualquiera de los dos lados.
  explanation: >-
    Las ruedas directrices son las que giran con el volante. Cuesta arriba se orientan hacia el
    centro de la calzada, para que topen con el bordillo si el vehículo retrocede. Cuesta abajo,
    hacia fuera.
  sources: [RGC art. 92.3.d]

- id: inmovilizaciones-027
  section: Al dejar el vehículo
  text: ¿Debe parar el motor si deja un momento su puesto de conducción, sin alejarse del turismo?
  options:
    - right: Sí, y accionar el freno de estacionamiento.
    - wrong: No, salvo que tarde más de dos minutos.
    - wrong: No, basta con dejarlo frenado y en punto muerto.
  explanation: >-
    Siempre que el conductor deja su puesto debe parar el motor, quitar el contacto y poner el freno
    de mano, por poco que tarde. Si además se aleja, tiene que impedir que otro use el vehículo.
  sources: [RGC art. 92.3.a, RGC art. 92.3.b]

- id: inmovilizaciones-028
  section: Al dejar el vehículo
  text: Como norma general, ¿por qué lado deben entrar y salir de un turismo sus ocupantes?
  options:
    - wrong: Por el derecho, aunque esté estacionado a la izquierda.
    - wrong: Por el que cada uno tenga más cerca.
    - right: Por el más próximo al borde de la vía.
  explanation: >-
    Se entra y se sale por el lado que da a la acera o al borde de la vía, y solo con el vehículo parado.
    Es una norma general: el examen da por bueno que el conductor de un coche aparcado a la derecha use su
    puerta, la izquierda, sin entretenerse y tras comprobar que no hay peligro.
  sources: [RGC art. 114.1, RGC art. 114.2]
  frequent: true

- id: inmovilizaciones-029
  section: Baliza V-16 y chaleco
  text: ¿Dónde debe colocar el dispositivo luminoso V-16 si su turismo queda averiado en la calzada?
  picture:
    name: car-beacon-places
    alt: "Un turismo visto de lado y tres balizas amarillas: la 1 en el suelo, detrás del coche; la 2 en el techo, y la 3 sobre el capó."
  options:
    - right: En la posición 2.
    - wrong: En la posición 1, a 50 metros.
    - wrong: En la posición 3.
  explanation: >-
    La baliza va en la parte más alta posible del vehículo, para que se vea desde todas partes. Se
    pone sin caminar por la vía: los 50 metros eran la distancia de los antiguos triángulos.
  sources: [RGVeh anexo XI, RGC art. 130.4]
  reform: true
  frequent: true

- id: inmovilizaciones-030
  section: Baliza V-16 y chaleco
  text: ¿Qué dispositivo de preseñalización de peligro debe llevar un turismo matriculado en España?
  options:
    - wrong: Dos triángulos o una baliza V-16, indistintamente.
    - right: Una baliza V-16 conectada.
    - wrong: Una baliza V-16, esté o no conectada.
  explanation: >-
    Desde el 1 de enero de 2026 solo vale la baliza V-16 conectada, que al encenderse comunica a
    Tráfico la posición del vehículo. Los triángulos y las balizas sin conexión ya no cumplen la
    obligación.
  sources: [RGVeh anexo XII, RGVeh anexo XI]
  reform: true
  frequent: true

- id: inmovilizaciones-031
  section: Baliza V-16 y chaleco
  text: De noche, con su turismo averiado en la calzada y la baliza V-16 activada, ¿debe encender también luces del vehículo?
  options:
    - wrong: Sí, pero únicamente las de posición.
    - right: Sí, la de emergencia y las de posición.
    - wrong: No, la baliza las sustituye.
  explanation: >-
    La baliza sustituye a los triángulos, no al alumbrado. Hay que conectar además la luz de
    emergencia, que enciende todos los intermitentes, y de noche o con mala visibilidad, las de
    posición.
  sources: [RGC art. 130.4, RGC art. 105.1]
  reform: true

- id: inmovilizaciones-032
  section: Baliza V-16 y chaleco
  text: Si el conductor y los pasajeros de un turismo salen al arcén de una vía interurbana, ¿quién está obligado a llevar el chaleco reflectante?
  options:
    - wrong: Todos ellos.
    - wrong: De día, ninguno.
    - right: Solo el conductor.
  explanation: >-
    El chaleco es obligatorio para el conductor que sale y ocupa la calzada o el arcén de una vía
    interurbana, de día o de noche; por eso el turismo debe llevar uno. Para los pasajeros es
    aconsejable, no obligatorio.
  sources: [RGC art. 118.4, RGVeh anexo XII]
  frequent: true

- id: inmovilizaciones-033
  section: Avería o accidente
  text: Su turismo no puede reemprender la marcha y el tráfico no permite abandonarlo con seguridad. ¿Qué deben hacer los ocupantes?
  options:
    - right: Permanecer dentro, con el cinturón abrochado.
    - wrong: Permanecer dentro, sin cinturón, para poder salir deprisa.
    - wrong: Salir de todos modos y situarse delante del vehículo.
  explanation: >-
    Lo normal es salir por el lado contrario al tráfico e ir a un lugar seguro, fuera de la calzada
    y del arcén. Si no se puede hacer sin peligro, se espera dentro con el cinturón puesto, que
    protege si otro vehículo choca.
  sources: [RGC art. 130.3]
  reform: true

- id: inmovilizaciones-034
  section: Avería o accidente
  text: ¿Está permitido que un particular remolque con su turismo a otro averiado hasta el taller?
  options:
    - right: No, debe retirarlo un vehículo de auxilio en vías públicas.
    - wrong: Sí, si emplean una barra rígida y la señal de emergencia.
    - wrong: Sí, hasta la población más próxima.
  explanation: >-
    A un turismo averiado o accidentado solo puede retirarlo y trasladarlo un vehículo destinado a ese
    servicio e inscrito en su registro, es decir, una grúa. No importan la distancia ni el tipo de
    enganche.
  sources: [V16 art. 8.4]
  frequent: true

- id: inmovilizaciones-035
  section: Túneles
  text: ¿Qué debe hacer si una retención le deja inmovilizado varios minutos dentro de un túnel?
  options:
    - wrong: Apagar el motor y dirigirse a pie al refugio más próximo.
    - right: Apagar el motor y seguir dentro, con las luces de posición.
    - wrong: Mantener el motor en marcha y acercarse al vehículo de delante.
  explanation: >-
    En un atasco nadie abandona el vehículo. Se avisa un momento con la señal de emergencia, se
    queda lo más lejos posible del de delante y se apaga el motor, dejando las luces de posición. Ir
    al refugio es para averías e incendios.
  sources: [RGC art. 97.3, RGC art. 115.2]
  frequent: true

- id: inmovilizaciones-036
  section: Túneles
  text: Su turismo sufre una avería dentro de un túnel, pero puede seguir circulando. Poco más adelante ve esta señal. ¿Qué debe hacer?
  picture:
    name: sign-s-34a
    alt: Señal rectangular azul con una franja blanca que se ensancha a la derecha en un hueco con las letras SOS.
  options:
    - wrong: Detenerse en el apartadero, aunque pueda llegar a la salida.
    - wrong: Detenerse en el carril y caminar hasta el teléfono de emergencia.
    - right: Continuar hasta la salida y, si no es posible, usar el apartadero.
  explanation: >-
    Si la avería permite la marcha, lo primero es salir del túnel. El apartadero con teléfono que
    indica la señal queda para cuando no se puede llegar; desde él se pide auxilio por el poste SOS.
  sources: [RGC art. 97.3.f, Señal S-34a]
  frequent: true

- id: accidentes-046
  section: Túneles
  text: Un incendio le obliga a detenerse dentro de un túnel. Tras arrimar la motocicleta a la derecha y apagar el motor, debe...
  options:
    - wrong: bloquear la dirección, llevarse la llave y caminar hacia la salida más próxima.
    - wrong: esperar junto a ella, con el casco puesto, a los servicios de emergencia.
    - right: dejar la llave puesta e ir al refugio o salida más próximos, alejándose del fuego.
  explanation: >-
    La llave se deja puesta para que los equipos de emergencia puedan apartar el vehículo. El humo llena
    un túnel en muy poco tiempo, así que no se espera: se va deprisa al refugio o a la salida más
    cercanos, en sentido contrario al fuego.
  sources: [RGC art. 97.3]
  frequent: true

- id: luces-advertencias-036
  section: Túneles
  text: Una avería inmoviliza su motocicleta dentro de un túnel. Además de conectar la señal de emergencia, si la tiene, debe...
  options:
    - wrong: apagar el motor y todas las demás luces.
    - wrong: dejar el motor en marcha y la luz de carretera.
    - right: apagar el motor y dejar las luces de posición.
  explanation: >-
    En un túnel los gases de escape se acumulan, por lo que hay que apagar el motor. Las luces de posición se
    mantienen encendidas, junto con la señal de emergencia, para que los demás vean la moto a tiempo.
  sources: [RGC art. 97.3.a]
  frequent: true

- id: inmovilizaciones-037
  section: Dónde no parar ni estacionar
  text: ¿Puede un turismo particular parar en un carril de uso exclusivo del transporte público urbano, delimitado por una línea discontinua?
  options:
    - wrong: Sí, si el conductor no abandona el vehículo.
    - right: No.
      was: No, aunque no se acerque ningún autobús.
    - wrong: Sí, el tiempo justo para que suba o baje un pasajero.
  explanation: >-
    En un carril bus está prohibido parar y estacionar, y hacerlo es una infracción grave. La línea
    discontinua permite entrar en él para una maniobra como girar, pero no para dejar o recoger a alguien,
    por breve que sea la parada.
  sources: [RGC art. 94.1.h, RGC art. 94.3]
  frequent: true

- id: inmovilizaciones-038
  section: Dónde solo se prohíbe estacionar
  text: ¿Cuál de estos estacionamientos figura expresamente entre los que obstaculizan gravemente la circulación?
  options:
    - wrong: El efectuado en una zona de carga y descarga, fuera de sus horas de utilización.
    - wrong: El efectuado en una zona de tiempo limitado, sin tique.
    - right: El efectuado en doble fila, sin conductor.
  explanation: >-
    Estacionar en doble fila está prohibido siempre, y sin conductor cuenta como obstáculo grave, igual
    que hacerlo en medio de la calzada. La zona de carga y descarga solo cuenta durante su horario. No
    poner el tique es otra infracción, aunque la grúa también puede llevarse el vehículo.
  sources: [RGC art. 91.2.g, RGC art. 91.2.h, RGC art. 91.2.l, LSV art. 105.1.g]
  frequent: true

- id: inmovilizaciones-039
  section: Dónde no parar ni estacionar
  text: Se considera que una parada obstaculiza gravemente la circulación siempre que...
  options:
    - right: dificulta el uso de un paso rebajado para personas con discapacidad.
    - wrong: se efectúa en doble fila, aunque el conductor siga al volante.
    - wrong: deja menos de cinco metros hasta el borde opuesto de la calzada.
  explanation: >-
    Tapar el rebaje del bordillo deja sin paso a quien va en silla de ruedas, y es infracción grave aunque
    sea un momento. La doble fila solo figura en esa lista cuando se estaciona sin conductor, y el espacio
    libre exigido es de tres metros.
  sources: [RGC art. 91.2.a, RGC art. 91.2.d, RGC art. 91.2.h, RGC art. 91.3]

- id: inmovilizaciones-040
  section: Túneles
  text: ¿Qué debe hacer si el semáforo situado a la entrada de un túnel tiene encendida una luz roja circular?
  options:
    - wrong: Detenerse y, si no ve humo ni vehículos parados, entrar despacio.
    - right: Detenerse fuera y no entrar mientras siga encendida.
    - wrong: Entrar con la señal de emergencia y esperar en el primer apartadero.
  explanation: >-
    La luz roja cierra el túnel: dentro puede haber un accidente o un incendio que no se ve desde la boca.
    Se espera fuera hasta que deje de lucir. Algunos de estos semáforos no pasan a verde, sino que
    simplemente se apagan.
  sources: [RGC art. 96.3, RGC art. 95.7, RGC anexo I.4.2.a]
  frequent: true

- id: inmovilizaciones-041
  section: Avería o accidente
  text: En una autopista, si una avería le impide llegar al arcén derecho, ¿puede detener el vehículo en la mediana?
  options:
    - wrong: No; debe dejarlo en el carril, con la baliza encendida.
    - wrong: No; en la mediana no cabe ni una detención de emergencia.
    - right: Sí, si es el lugar donde menos obstaculiza.
  explanation: >-
    Lo primero es el arcén derecho, pero si no se alcanza hay que dejar el vehículo donde cause menor
    obstáculo, y eso puede ser la mediana. Lo prohibido en ella es parar o estacionar por voluntad propia.
    Quedarse en un carril es lo más peligroso.
  sources: [RGC art. 130.1, RGC art. 130.2, RGC art. 91.2.e]

- id: inmovilizaciones-042
  section: Baliza V-16 y chaleco
  text: Para salir de un turismo averiado al arcén de una vía interurbana, ¿qué prenda debe llevar el conductor?
  options:
    - wrong: Cualquier prenda que tenga bandas reflectantes.
    - wrong: Un chaleco reflectante, que ha de ser de color amarillo.
    - right: Un chaleco reflectante de alta visibilidad certificado.
  explanation: >-
    Debe cumplir los requisitos de los equipos de protección individual: no sirve cualquier prenda, y no
    se impone un color concreto. Conviene llevarlo a mano y ponérselo antes de salir. Si el examen
    pregunta a qué distancia debe verse, espera los 150 metros de los peatones.
  sources: [RGC art. 118.4, RGVeh anexo XII, RGC art. 123.1]
